import { useServices } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import useAction from './useAction';
import useExternalLinks from './useExternalLinks';
import { useRefetchAfter } from './useStoredData';

const SYNC_WARNING = 'Calendars can sync to other devices or be shared with other people.';

/** Actions that copy a hearing of `matter` to the phone's calendar or the share sheet. */
const useHearingCopies = (matter) => {
  const { hearingCopyService, hearingRepository } = useServices();
  const { requestConfirmation } = useDialogs();
  const { openSystemSettings } = useExternalLinks();
  const showSnackbar = useSnackbar();
  const refetchAfter = useRefetchAfter();

  const addToCalendar = useAction(async (hearing) => {
    const contents = matter.redactNotifications
      ? 'The entry will only say “Appointment”.'
      : 'The entry will show the title and the courthouse.';
    const isConfirmed = await requestConfirmation({
      title: "Add to your phone's calendar?",
      message: `${SYNC_WARNING} ${contents}`,
      confirmLabel: 'Open calendar',
    });
    if (!isConfirmed) return;
    try {
      await refetchAfter(hearingCopyService.addToCalendar(matter, hearing), ['hearings']);
    } catch (error) {
      if (error.code !== 'permissionDenied') throw error;
      showSnackbar("Duly isn't allowed to use your calendar.", {
        label: 'Open settings',
        onPress: openSystemSettings,
      });
    }
  }, "Couldn't open your calendar.");

  const shareAsText = useAction(
    (hearing) => refetchAfter(hearingCopyService.shareAsText(matter, hearing), ['hearings']),
    "Couldn't share the date.",
  );

  const dismissStaleCopy = useAction((hearing, copyField) =>
    refetchAfter(hearingRepository.updateHearing(hearing.id, { [copyField]: null }), ['hearings']),
  );

  return { addToCalendar, shareAsText, dismissStaleCopy };
};

export default useHearingCopies;
