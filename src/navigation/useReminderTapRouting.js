import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { ROUTES } from '../constants/routes';
import { useIsAppConcealed } from '../contexts/AppLockContext';
import { useAdapters, useServices } from '../contexts/DependenciesContext';

/** Opens the matter of a tapped reminder. The scheduler holds the tap until the app is unlocked. */
const useReminderTapRouting = (navigationRef) => {
  const { scheduler } = useAdapters();
  const { matterRepository, logService } = useServices();
  const isAppConcealed = useIsAppConcealed();

  useEffect(() => {
    if (isAppConcealed) return undefined;

    const openMatter = async (matterId) => {
      if (!(await matterRepository.getMatter(matterId))) {
        navigationRef.dispatch(StackActions.popTo(ROUTES.TABS, { screen: ROUTES.HOME }));
        return;
      }
      const { name, params } = navigationRef.getCurrentRoute();
      if (name === ROUTES.MATTER_DETAIL && params.matterId === matterId) return;
      // Pushing keeps any unfinished form beneath it.
      navigationRef.dispatch(StackActions.push(ROUTES.MATTER_DETAIL, { matterId }));
    };

    const handleTap = () => {
      const matterId = scheduler.consumeTappedReminder()?.matterId;
      if (matterId) openMatter(matterId).catch((error) => logService.logError('openMatter', error));
    };

    handleTap();
    return scheduler.addTapListener(handleTap);
  }, [isAppConcealed, navigationRef, scheduler, matterRepository, logService]);
};

export default useReminderTapRouting;
