/** Returns a Map from each value of `property` to its items. Hermes lacks Map.groupBy. */
export const groupByProperty = (items, property) => {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item[property])) groups.set(item[property], []);
    groups.get(item[property]).push(item);
  }
  return groups;
};

/** Returns a copy of `items` in ascending order of the number that `getSortKey` returns. */
export const sortByNumber = (items, getSortKey) =>
  [...items].sort((left, right) => getSortKey(left) - getSortKey(right));

export const sumSizeBytes = (files) => files.reduce((total, file) => total + file.sizeBytes, 0);
