import { COMMON_SUGGESTIONS, SUGGESTIONS_BY_MATTER_TYPE } from '../constants/prepSuggestions';

const MAX_SUGGESTION_COUNT = 4;

export const countProgress = (items) => ({
  doneCount: items.filter((item) => item.done).length,
  totalCount: items.length,
});

export const isOverdue = (item, today) =>
  !item.done && item.dueDate !== null && item.dueDate < today;

/** Returns a few suggestions for the list `kind` that are not among its `items` yet. */
export const listSuggestions = (matterType, kind, items) => {
  const existingTexts = new Set(items.map((item) => item.text.toLowerCase()));
  return [...(SUGGESTIONS_BY_MATTER_TYPE[matterType]?.[kind] ?? []), ...COMMON_SUGGESTIONS[kind]]
    .filter((text) => !existingTexts.has(text.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
};
