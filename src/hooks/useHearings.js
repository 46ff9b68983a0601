import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { CLASH_WINDOW_MS } from '../domain/hearingForm';
import { hasStarted } from '../domain/hearings';
import { formatDateWithYear, formatTime } from '../utils/dateFormat';
import { useRefetchAfter, useStoredQuery } from './useStoredData';

/** Loaded once for each form that opens. */
export const useCourthouses = () => {
  const { hearingRepository } = useServices();
  return useStoredQuery({
    queryKey: ['courthouses'],
    tables: [],
    queryFn: () => hearingRepository.listCourthouses(),
  });
};

/** Not refetched after a write, which would report the saved hearing as clashing with itself. */
export const useHasClash = (startsAt, hearingId) => {
  const { hearingRepository } = useServices();
  return useStoredQuery({
    queryKey: ['clash', startsAt, hearingId],
    tables: [],
    enabled: startsAt !== undefined,
    queryFn: () =>
      hearingRepository.hasHearingNear({
        startsAt,
        windowMs: CLASH_WINDOW_MS,
        excludedId: hearingId,
      }),
  }).data;
};

export const useHearingMutations = () => {
  const { hearingService } = useServices();
  const refetchAfter = useRefetchAfter();
  const tables = ['matters', 'hearings'];

  return {
    saveHearing: (hearing) => refetchAfter(hearingService.saveHearing(hearing), tables),
    deleteHearing: (hearingId) => refetchAfter(hearingService.deleteHearing(hearingId), tables),
    recordOutcome: (input) =>
      refetchAfter(hearingService.recordOutcome(input), [...tables, 'prepItems']),
  };
};

/** Returns a function that resolves to whether `hearing` may be saved over `storedHearing`. */
export const useConfirmPastHearing = () => {
  const { clock } = useAdapters();
  const { requestConfirmation } = useDialogs();

  return async (hearing, storedHearing = null) => {
    const now = clock.getNow();
    if (!hasStarted(hearing, now) || (storedHearing && hasStarted(storedHearing, now))) return true;
    const { localDateTime } = hearing;
    return requestConfirmation({
      title: 'Record a past hearing?',
      message: `${formatDateWithYear(localDateTime)} at ${formatTime(localDateTime)} has already passed, so there will be no reminders.`,
      confirmLabel: 'Record it',
      cancelLabel: 'Change the date',
    });
  };
};
