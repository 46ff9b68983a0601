import { object } from 'yup';
import FormContent from '../components/forms/FormContent';
import HearingFields from '../components/hearings/HearingFields';
import MatterScreen from '../components/matters/MatterScreen';
import ReminderCountNote from '../components/reminders/ReminderCountNote';
import { useDeviceTimeZone } from '../contexts/TimeContext';
import {
  fromHearingFormValues,
  hearingFormSchema,
  toHearingFormValues,
  toNextHearingFormValues,
} from '../domain/hearingForm';
import { useConfirmPastHearing, useHearingMutations } from '../hooks/useHearings';
import useValidatedForm from '../hooks/useValidatedForm';

const formSchema = object({ hearing: hearingFormSchema });

const HearingForm = ({ matter, hearingId }) => {
  const deviceTimeZone = useDeviceTimeZone();
  const { saveHearing } = useHearingMutations();
  const confirmPastHearing = useConfirmPastHearing();
  const storedHearing = matter.hearings.find(({ id }) => id === hearingId);
  const initialValues = storedHearing
    ? toHearingFormValues(storedHearing)
    : toNextHearingFormValues(matter.hearings.at(-1) ?? { timeZone: deviceTimeZone });
  const form = useValidatedForm(formSchema, { hearing: initialValues }, { deviceTimeZone });

  const handleSave = async (values) => {
    const hearing = {
      ...storedHearing,
      ...fromHearingFormValues(values.hearing, deviceTimeZone),
      matterId: matter.id,
    };
    return (await confirmPastHearing(hearing, storedHearing)) && saveHearing(hearing);
  };

  return (
    <FormContent
      form={form}
      note={
        <ReminderCountNote form={form} isArchived={matter.archived} storedHearing={storedHearing} />
      }
      onSave={handleSave}
    >
      <HearingFields form={form} hearingId={hearingId} />
    </FormContent>
  );
};

const HearingFormScreen = ({ route }) => {
  const { hearingId } = route.params;
  return (
    <MatterScreen formTitle={hearingId ? 'Edit hearing' : 'Add hearing'}>
      {(matter) => <HearingForm matter={matter} hearingId={hearingId} />}
    </MatterScreen>
  );
};

export default HearingFormScreen;
