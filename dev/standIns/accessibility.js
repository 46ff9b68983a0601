import ObservableValue from '../../src/utils/ObservableValue';

// A native Modal needs no name. In a browser it is an ARIA dialog, which does, and
// react-native-select-dropdown has no prop for it.
new MutationObserver(() => {
  document.querySelector('[aria-modal]:not([aria-label])')?.setAttribute('aria-label', 'Options');
}).observe(document.body, { childList: true, subtree: true });

const createAccessibility = (fontScale) => ({
  isMotionReduced: new ObservableValue(
    window.matchMedia('(prefers-reduced-motion: reduce)').matches,
  ),
  getFontScale: () => fontScale,
  announceMessage: (message) => document.ariaNotify?.(message),
  moveFocus: (element) =>
    requestAnimationFrame(() => {
      // A browser has one focus, so a field that has taken it keeps it.
      if (document.activeElement.matches('input, textarea')) return;
      if (element.tabIndex < 0) {
        element.tabIndex = -1;
        element.style.outline = 'none';
      }
      element.focus({ preventScroll: true });
    }),
});

export default createAccessibility;
