import { useWatch } from 'react-hook-form';
import DateTimeField from '../components/forms/DateTimeField';
import FormContent from '../components/forms/FormContent';
import FormField from '../components/forms/FormField';
import SelectField from '../components/forms/SelectField';
import WeekdaysField from '../components/forms/WeekdaysField';
import MatterScreen from '../components/matters/MatterScreen';
import SectionHeader from '../components/SectionHeader';
import { BAIL_STATUS_LABELS } from '../constants/labels';
import { useDialogs } from '../contexts/DialogContext';
import { formatWeekdays, hasReportingReminders } from '../domain/caseFile';
import { bailSchema, DEFAULT_REPORTING_TIME } from '../domain/schemas';
import { useCaseFile, useCaseFileMutations } from '../hooks/useCaseFile';
import useValidatedForm from '../hooks/useValidatedForm';

const EMPTY_BAIL = {
  status: '',
  conditions: '',
  reportingDays: '',
  reportingWeekdays: [],
  reportingTime: DEFAULT_REPORTING_TIME,
};

const BailForm = ({ matterId, bail }) => {
  const { saveBail } = useCaseFileMutations(matterId);
  const { requestConfirmation } = useDialogs();
  const form = useValidatedForm(bailSchema, bail ?? EMPTY_BAIL);
  const [status, weekdays] = useWatch({
    control: form.control,
    name: ['status', 'reportingWeekdays'],
  });

  const handleSave = async (values) => {
    if (hasReportingReminders(bail) && !hasReportingReminders(values)) {
      const isConfirmed = await requestConfirmation({
        title: 'Stop your reporting reminders?',
        message: 'After this change, Duly will no longer remind you to report for bail.',
        confirmLabel: 'Stop reminders',
      });
      if (!isConfirmed) return false;
    }
    return saveBail(values);
  };

  return (
    <FormContent form={form} onSave={handleSave}>
      <FormField
        form={form}
        name="status"
        component={SelectField}
        label="Bail status"
        labels={BAIL_STATUS_LABELS}
      />
      <FormField
        form={form}
        name="conditions"
        label="Conditions"
        isOptional
        multiline
        hint="Copy them from your bail papers."
      />
      <FormField
        form={form}
        name="reportingDays"
        label="Reporting days"
        isOptional
        hint="The days, hours and place, in your own words."
      />
      {status === 'onBail' && (
        <>
          <SectionHeader title="Reporting reminders" />
          <FormField
            form={form}
            name="reportingWeekdays"
            component={WeekdaysField}
            label="Remind me on"
            hint={weekdays.length > 0 ? formatWeekdays(weekdays) : 'No reminder set'}
          />
          <FormField
            form={form}
            name="reportingTime"
            component={DateTimeField}
            mode="time"
            label="Remind me at"
          />
        </>
      )}
    </FormContent>
  );
};

const BailFormScreen = ({ route }) => (
  <MatterScreen formTitle="Bail" detailQuery={useCaseFile(route.params.matterId)}>
    {(matter, caseFile) => <BailForm matterId={matter.id} bail={caseFile.bail} />}
  </MatterScreen>
);

export default BailFormScreen;
