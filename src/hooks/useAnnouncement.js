import { useEffect } from 'react';
import { useIsAppConcealed } from '../contexts/AppLockContext';
import { useAdapters } from '../contexts/DependenciesContext';

/** Announces `message` to screen readers when it changes, and never while the app is locked. */
const useAnnouncement = (message) => {
  const { accessibility } = useAdapters();
  const isAppConcealed = useIsAppConcealed();

  useEffect(() => {
    if (message && !isAppConcealed) accessibility.announceMessage(message);
  }, [accessibility, message, isAppConcealed]);
};

export default useAnnouncement;
