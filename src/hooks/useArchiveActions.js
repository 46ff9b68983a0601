import { useNavigation } from '@react-navigation/native';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { findNextHearing } from '../domain/hearings';
import { formatHearingDate } from '../domain/hearingText';
import useAction from './useAction';
import { useMatterMutations } from './useMatters';

const useArchiveActions = () => {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const { hearingRepository, matterRepository } = useServices();
  const mutations = useMatterMutations();
  const { requestConfirmation } = useDialogs();
  const showSnackbar = useSnackbar();

  const listWarnings = async (matterId) => {
    const now = clock.getNow();
    const nextHearing = findNextHearing(await hearingRepository.listHearings(matterId), now);
    const { bailScheduleCount } = await matterRepository.getMatterSummary(matterId);
    return [
      nextHearing &&
        `You still have court on ${formatHearingDate(nextHearing, now)}. Its reminders will stop.`,
      bailScheduleCount > 0 && 'Your bail reporting reminders will stop.',
    ].filter(Boolean);
  };

  const unarchiveMatter = useAction(async (matterId) => {
    await mutations.unarchiveMatter(matterId);
    showSnackbar('Moved back to your matters');
  });

  /** Asks first when reminders would stop, or when the app and not the user proposes it. */
  const archiveMatter = useAction(async (matter, { isSuggestion = false } = {}) => {
    const warnings = await listWarnings(matter.id);
    if (isSuggestion || warnings.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: `Archive “${matter.title}”?`,
        message: [...warnings, 'Nothing is deleted. You can bring it back at any time.'].join(' '),
        confirmLabel: 'Archive',
        cancelLabel: 'Not now',
      });
      if (!isConfirmed) return;
    }
    await mutations.archiveMatter(matter.id);
    if (navigation.canGoBack()) navigation.popToTop();
    showSnackbar('Matter archived', { label: 'Undo', onPress: () => unarchiveMatter(matter.id) });
  });

  return { archiveMatter, unarchiveMatter };
};

export default useArchiveActions;
