import { useWatch } from 'react-hook-form';
import { useDeviceTimeZone } from '../../contexts/TimeContext';
import { fromHearingFormValues } from '../../domain/hearingForm';
import { useFutureTriggers } from '../../hooks/useReminders';
import { formatCount } from '../../utils/textFormat';
import IconLine from '../IconLine';

const describeTriggers = (triggers) => {
  if (triggers === null) return 'Reminders are off on this phone';
  if (triggers.length === 0) return 'No reminders will be sent for this date';
  return `You will get ${formatCount(triggers.length, 'reminder')}`;
};

const TriggerCount = ({ hearing }) => (
  <IconLine icon="bell-outline" isCentered>
    {describeTriggers(useFutureTriggers(hearing))}
  </IconLine>
);

/** Says how many reminders the `hearing` values of `form` will produce. */
const ReminderCountNote = ({ form, isArchived = false, storedHearing }) => {
  const values = useWatch({ control: form.control, name: 'hearing' });
  const hearing = fromHearingFormValues(values, useDeviceTimeZone());
  // Only a new date unarchives a matter.
  const staysArchived = isArchived && hearing.startsAt === storedHearing?.startsAt;
  return hearing.startsAt && !staysArchived ? <TriggerCount hearing={hearing} /> : null;
};

export default ReminderCountNote;
