import { createContext, useContext, useEffect, useId, useState, useSyncExternalStore } from 'react';
import ObservableValue from '../utils/ObservableValue';
import { useAdapters } from './DependenciesContext';

/** Tracks the open sheets and dialogs, so that a screen reader reaches only the top one. */
class OverlayStack {
  overlayIds = new ObservableValue([]);
  lastPressedElement = null;

  recordPress(element) {
    this.lastPressedElement = element;
  }

  addOverlay(overlayId) {
    this.overlayIds.setValue([...this.overlayIds.getValue(), overlayId]);
  }

  removeOverlay(overlayId) {
    this.overlayIds.setValue(this.overlayIds.getValue().filter((id) => id !== overlayId));
  }

  /** A null `overlayId` stands for the screens beneath every overlay. */
  isCovered(overlayId) {
    const ids = this.overlayIds.getValue();
    return overlayId === null ? ids.length > 0 : ids.slice(0, -1).includes(overlayId);
  }
}

const OverlayContext = createContext(null);

export const OverlayProvider = ({ children }) => {
  const [overlayStack] = useState(() => new OverlayStack());
  return <OverlayContext.Provider value={overlayStack}>{children}</OverlayContext.Provider>;
};

export const useOverlayStack = () => useContext(OverlayContext);

export const useIsCoveredByOverlay = (overlayId = null) => {
  const overlayStack = useOverlayStack();
  return useSyncExternalStore(overlayStack.overlayIds.addListener, () =>
    overlayStack.isCovered(overlayId),
  );
};

/**
 * Registers the caller as the top overlay, and on unmount returns screen reader focus to the
 * control that opened it. Returns whether a later overlay covers it.
 */
export const useOverlay = () => {
  const overlayId = useId();
  const overlayStack = useOverlayStack();
  const { accessibility } = useAdapters();

  useEffect(() => {
    const openerElement = overlayStack.lastPressedElement;
    overlayStack.addOverlay(overlayId);
    return () => {
      overlayStack.removeOverlay(overlayId);
      // An overlay that replaces this one inherits the same opener.
      overlayStack.recordPress(openerElement);
      if (openerElement) accessibility.moveFocus(openerElement);
    };
  }, [overlayId, overlayStack, accessibility]);

  return useIsCoveredByOverlay(overlayId);
};
