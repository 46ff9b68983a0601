import { listSuggestions } from '../../domain/preparation';
import useAction from '../../hooks/useAction';
import useSingleFlight from '../../hooks/useSingleFlight';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import SectionHeader from '../SectionHeader';

const TITLES = {
  bring: 'People often bring',
  todo: 'People often do',
  question: 'People often ask',
};

const PrepSuggestions = ({ matterType, kind, items, onAdd }) => {
  const [addSuggestion] = useSingleFlight(useAction(onAdd));
  const suggestions = listSuggestions(matterType, kind, items);
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionHeader title={TITLES[kind]} />
      <ChipGroup>
        {suggestions.map((text) => (
          <Chip
            key={text}
            icon="plus"
            label={text}
            aria-label={`Add ${text}`}
            onPress={() => addSuggestion(text)}
          />
        ))}
      </ChipGroup>
    </>
  );
};

export default PrepSuggestions;
