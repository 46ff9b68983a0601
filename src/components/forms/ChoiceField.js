import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import FieldFrame from './FieldFrame';

/** Chooses a key of `labels` from a group of chips. `label` names the group for screen readers. */
const ChoiceField = ({ label, labels, error, value, onChange }) => (
  <FieldFrame error={error}>
    <ChipGroup role="radiogroup" aria-label={label}>
      {Object.keys(labels).map((key) => (
        <Chip
          key={key}
          role="radio"
          label={labels[key]}
          icon={key === value && 'check'}
          isSelected={key === value}
          onPress={() => onChange(key)}
        />
      ))}
    </ChipGroup>
  </FieldFrame>
);

export default ChoiceField;
