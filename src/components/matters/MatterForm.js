import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { MATTER_TYPE_LABELS, MATTER_TYPE_SHORT_LABELS } from '../../constants/labels';
import { useDeviceTimeZone } from '../../contexts/TimeContext';
import {
  fromHearingFormValues,
  hearingFormSchema,
  toHearingFormValues,
} from '../../domain/hearingForm';
import { buildReminderText } from '../../domain/reminderText';
import { matterSchema } from '../../domain/schemas';
import useValidatedForm from '../../hooks/useValidatedForm';
import Columns from '../Columns';
import FormContent from '../forms/FormContent';
import FormField from '../forms/FormField';
import SelectField from '../forms/SelectField';
import HearingFields from '../hearings/HearingFields';
import NotificationPreview from '../NotificationPreview';
import ReminderCountNote from '../reminders/ReminderCountNote';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';
import SwitchRow from '../SwitchRow';

const EMPTY_MATTER = { title: '', matterType: '', reference: '', redactNotifications: false };
const REDACTED_TEXT = buildReminderText({
  source: { redactNotifications: true },
  offsetKey: 'hour',
});

const matterOnlySchema = object({ matter: matterSchema });
const matterWithHearingSchema = object({ matter: matterSchema, hearing: hearingFormSchema });

const PrivacyFields = ({ form }) => {
  const isRedacted = useWatch({ control: form.control, name: 'matter.redactNotifications' });
  return (
    <RowGroup>
      <FormField
        form={form}
        name="matter.redactNotifications"
        component={SwitchRow}
        label="Discreet reminders"
        description="For when someone else may see your phone"
      />
      {isRedacted && <NotificationPreview {...REDACTED_TEXT} />}
    </RowGroup>
  );
};

/**
 * Adds a matter and its first hearing or, given `matter`, edits it and its `nextHearing` if any.
 * It calls `onSave({ matter, hearing })` with the validated fields.
 */
const MatterForm = ({ matter, nextHearing, onSave, onSaved }) => {
  const deviceTimeZone = useDeviceTimeZone();
  const hasHearing = !matter || Boolean(nextHearing);
  const form = useValidatedForm(
    hasHearing ? matterWithHearingSchema : matterOnlySchema,
    {
      matter: matter ?? EMPTY_MATTER,
      hearing: toHearingFormValues(nextHearing ?? { timeZone: deviceTimeZone }),
    },
    { deviceTimeZone },
  );

  // In a protection order matter the other party may see the phone.
  const handleTypeChange = (matterType) => {
    if (matterType === 'protectionOrder') {
      form.setValue('matter.redactNotifications', true, { shouldDirty: true });
    }
  };

  const handleSave = (values) =>
    onSave({
      matter: values.matter,
      hearing: values.hearing && fromHearingFormValues(values.hearing, deviceTimeZone),
    });

  return (
    <FormContent
      form={form}
      note={
        hasHearing && (
          <ReminderCountNote
            form={form}
            isArchived={matter?.archived}
            storedHearing={nextHearing}
          />
        )
      }
      onSave={handleSave}
      onSaved={onSaved}
    >
      <FormField
        form={form}
        name="matter.title"
        label="Title"
        placeholder="Any name you like"
        autoFocus={!matter}
      />
      <Columns>
        <FormField
          form={form}
          name="matter.matterType"
          component={SelectField}
          label="Matter type"
          labels={MATTER_TYPE_LABELS}
          shortLabels={MATTER_TYPE_SHORT_LABELS}
          onChange={handleTypeChange}
        />
        <FormField
          form={form}
          name="matter.reference"
          label="Reference"
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Columns>
      {hasHearing && (
        <>
          <SectionHeader title={matter ? 'Next hearing' : 'First hearing'} />
          <HearingFields form={form} hearingId={nextHearing?.id} />
        </>
      )}
      <SectionHeader title="Privacy" />
      <PrivacyFields form={form} />
    </FormContent>
  );
};

export default MatterForm;
