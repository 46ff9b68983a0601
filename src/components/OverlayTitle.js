import { useEffect, useRef } from 'react';
import { useAdapters } from '../contexts/DependenciesContext';
import AppText from './AppText';

/** The heading of a sheet or dialog. It takes screen reader focus when it appears. */
const OverlayTitle = ({ children }) => {
  const { accessibility } = useAdapters();
  const titleRef = useRef(null);

  useEffect(() => {
    accessibility.moveFocus(titleRef.current);
  }, [accessibility]);

  return (
    <AppText ref={titleRef} role="heading" variant="heading" numberOfLines={4}>
      {children}
    </AppText>
  );
};

export default OverlayTitle;
