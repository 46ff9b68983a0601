import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { OUTCOME_TYPE_LABELS } from '../../constants/labels';
import { ROUTES } from '../../constants/routes';
import { useDeviceTimeZone } from '../../contexts/TimeContext';
import {
  buildAdjournedHearing,
  outcomeFormSchema,
  requiresNewHearing,
  toOutcomeFormValues,
} from '../../domain/outcomeForm';
import useArchiveActions from '../../hooks/useArchiveActions';
import { useConfirmPastHearing, useHearingMutations } from '../../hooks/useHearings';
import { useMatter } from '../../hooks/useMatters';
import useValidatedForm from '../../hooks/useValidatedForm';
import { formatDateWithoutYear } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/textFormat';
import Banner from '../Banner';
import ErrorState from '../ErrorState';
import ChoiceField from '../forms/ChoiceField';
import FormField from '../forms/FormField';
import FormSheet from '../forms/FormSheet';
import MissingRecordState from '../MissingRecordState';
import ReminderCountNote from '../reminders/ReminderCountNote';
import Sheet from '../Sheet';
import AdjournmentFields from './AdjournmentFields';

const TITLE = 'What happened at court?';

const SAVE_LABELS = { adjourned: 'Save and set reminders', missed: 'Save and see what to do' };

const NOTICES = {
  missed: 'It happens to many people. Acting today matters, and Duly will show you who to call.',
  awaitingDate: 'Duly will keep this at the top of your matters until you add the new date.',
};

const OutcomeForm = ({ matter, hearing, onClose }) => {
  const navigation = useNavigation();
  const deviceTimeZone = useDeviceTimeZone();
  const { recordOutcome } = useHearingMutations();
  const { archiveMatter } = useArchiveActions();
  const confirmPastHearing = useConfirmPastHearing();
  const laterHearing = matter.hearings.find(({ startsAt }) => startsAt > hearing.startsAt);
  const form = useValidatedForm(outcomeFormSchema, toOutcomeFormValues(hearing, laterHearing), {
    deviceTimeZone,
    adjournedStartsAt: hearing.startsAt,
  });
  const [outcomeType, isNextDateSaved] = useWatch({
    control: form.control,
    name: ['outcomeType', 'isNextDateSaved'],
  });
  const isAdjourned = outcomeType === 'adjourned';

  const handleSave = async (values) => {
    const nextHearing = buildAdjournedHearing(values, deviceTimeZone);
    if (nextHearing && !(await confirmPastHearing(nextHearing))) return false;
    await recordOutcome({
      hearing,
      outcomeType,
      outcome: values.outcome,
      nextHearing,
      shouldResetBringList: isAdjourned && values.shouldResetBringList,
    });
    return values;
  };

  const handleSaved = ({ hasBailChanged }) => {
    const matterId = matter.id;
    if (isAdjourned && hasBailChanged) navigation.navigate(ROUTES.BAIL_FORM, { matterId });
    if (outcomeType === 'missed') {
      navigation.navigate(ROUTES.ARTICLE, {
        articleId: 'missedCourt',
        matterId,
        isAfterCourt: true,
      });
    }
    if (outcomeType === 'finished' && !matter.archived) {
      archiveMatter(matter, { isSuggestion: true });
    }
  };

  return (
    <FormSheet
      form={form}
      title={TITLE}
      subtitle={joinDetails(matter.title, formatDateWithoutYear(hearing.localDateTime))}
      saveLabel={SAVE_LABELS[outcomeType]}
      note={requiresNewHearing(outcomeType, isNextDateSaved) && <ReminderCountNote form={form} />}
      onSave={handleSave}
      onSaved={handleSaved}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="outcomeType"
        component={ChoiceField}
        label="What happened"
        labels={OUTCOME_TYPE_LABELS}
      />
      {isAdjourned && (
        <AdjournmentFields
          form={form}
          matter={matter}
          laterHearing={laterHearing}
          isNextDateSaved={isNextDateSaved}
        />
      )}
      {NOTICES[outcomeType] && (
        <Banner tone="neutral" icon="information-outline" message={NOTICES[outcomeType]} />
      )}
      <FormField form={form} name="outcome" label="Note" isOptional multiline />
    </FormSheet>
  );
};

const OutcomeSheet = ({ matterId, hearingId, onClose }) => {
  const query = useMatter(matterId);
  if (query.isPending) return null;

  const hearing = query.data?.hearings.find(({ id }) => id === hearingId);
  if (hearing) return <OutcomeForm matter={query.data} hearing={hearing} onClose={onClose} />;
  return (
    <Sheet title={TITLE} onClose={onClose}>
      {query.isError ? <ErrorState onRetry={query.refetch} /> : <MissingRecordState />}
    </Sheet>
  );
};

export default OutcomeSheet;
