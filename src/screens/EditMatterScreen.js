import { useState } from 'react';
import MatterForm from '../components/matters/MatterForm';
import MatterScreen from '../components/matters/MatterScreen';
import { useAdapters } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { findNextHearing } from '../domain/hearings';
import { formatHearingDate } from '../domain/hearingText';
import { getDatePart, getTimePart } from '../domain/timeZones';
import { useConfirmPastHearing } from '../hooks/useHearings';
import { useMatterMutations } from '../hooks/useMatters';
import { formatTime } from '../utils/dateFormat';

const EditMatterForm = ({ matter }) => {
  const { clock } = useAdapters();
  const { requestChoice, requestConfirmation } = useDialogs();
  const { updateMatter } = useMatterMutations();
  const confirmPastHearing = useConfirmPastHearing();
  // Fixed when the form opens, so that passing time cannot redirect the edit to another hearing.
  const [nextHearing] = useState(() => findNextHearing(matter.hearings, clock.getNow()));

  /** Resolves to 'replace', 'add', or null when cancelled. */
  const chooseSaveMode = async (hearing) => {
    if (getDatePart(hearing.localDateTime) === getDatePart(nextHearing.localDateTime)) {
      return 'replace';
    }
    const oldDate = formatHearingDate(nextHearing, clock.getNow());
    const newDate = formatHearingDate(hearing, clock.getNow());
    return requestChoice({
      title: 'Replace the old date?',
      message: `You entered ${newDate} at ${formatTime(hearing.localDateTime)}. If you still have court on ${oldDate}, add it as another hearing.`,
      choices: [
        { label: `Replace ${oldDate}`, value: 'replace' },
        { label: 'Add another hearing', value: 'add', variant: 'secondary' },
      ],
    });
  };

  // The form opened with the time of nextHearing, which a new hearing must not inherit unchecked.
  const confirmNewHearingTime = async ({ localDateTime }) =>
    getTimePart(localDateTime) !== getTimePart(nextHearing.localDateTime) ||
    requestConfirmation({
      title: `Is it also at ${formatTime(localDateTime)}?`,
      message: 'Each hearing has its own time. Check your court papers.',
      confirmLabel: 'Yes, same time',
      cancelLabel: 'Change the time',
    });

  const handleSave = async ({ matter: changes, hearing }) => {
    if (!hearing) return updateMatter({ matterId: matter.id, changes });

    const saveMode = await chooseSaveMode(hearing);
    if (saveMode === 'add' && !(await confirmNewHearingTime(hearing))) return false;
    const replacedHearing = saveMode === 'replace' ? nextHearing : null;
    if (!saveMode || !(await confirmPastHearing(hearing, replacedHearing))) return false;
    return updateMatter({
      matterId: matter.id,
      changes,
      hearing: { ...replacedHearing, ...hearing },
    });
  };

  return <MatterForm matter={matter} nextHearing={nextHearing} onSave={handleSave} />;
};

const EditMatterScreen = () => (
  <MatterScreen formTitle="Edit matter">
    {(matter) => <EditMatterForm matter={matter} />}
  </MatterScreen>
);

export default EditMatterScreen;
