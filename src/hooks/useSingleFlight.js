import { useRef, useState } from 'react';
import useStableCallback from './useStableCallback';

/** Returns `[runAction, isRunning]`. A call during a run is ignored, which absorbs a double tap. */
const useSingleFlight = (action) => {
  // State lags by a render, so the guard itself is a ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runAction = useStableCallback(async (...args) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return [runAction, isRunning];
};

export default useSingleFlight;
