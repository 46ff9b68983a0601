import Columns from '../Columns';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';
import CourthouseField from './CourthouseField';
import HearingTimeFields from './HearingTimeFields';

/** Keyed by minutes before the hearing. */
const DEPARTURE_LABELS = {
  0: 'No extra reminder',
  30: '30 minutes before',
  45: '45 minutes before',
  90: '1½ hours before',
  120: '2 hours before',
  180: '3 hours before',
  240: '4 hours before',
  360: '6 hours before',
};

const DepartureField = ({ value, onChange }) => (
  <SelectField
    label="Time to leave"
    isOptional
    hint="An extra reminder, for a long trip."
    labels={DEPARTURE_LABELS}
    value={String(value ?? 0)}
    onChange={(minutes) => onChange(Number(minutes) || null)}
  />
);

/** Every field of the `hearing` values of `form`. */
const HearingFields = ({ form, hearingId }) => (
  <>
    <HearingTimeFields form={form} hearingId={hearingId} />
    <CourthouseField form={form} isCarriedOver={!hearingId} nextField="hearing.courtroom" />
    <Columns>
      <FormField
        form={form}
        name="hearing.courtroom"
        label="Courtroom"
        isOptional
        nextField="hearing.courtPhone"
      />
      <FormField
        form={form}
        name="hearing.courtPhone"
        label="Court phone"
        isOptional
        inputMode="tel"
        nextField="hearing.address"
      />
    </Columns>
    <FormField
      form={form}
      name="hearing.address"
      label="Address"
      isOptional
      autoCapitalize="words"
    />
    <FormField form={form} name="hearing.departureOffsetMinutes" component={DepartureField} />
  </>
);

export default HearingFields;
