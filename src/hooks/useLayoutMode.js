import { useWindowDimensions } from 'react-native';
import { useAdapters } from '../contexts/DependenciesContext';

const MIN_LARGE_FONT_SCALE = 1.3;
const MIN_REGULAR_WIDTH = 360;

/** `isCompact` stacks side-by-side content. `hasLargeText` also drops decorative tiles. */
const useLayoutMode = () => {
  // useWindowDimensions also re-renders when the font scale changes.
  const { width } = useWindowDimensions();
  const hasLargeText = useAdapters().accessibility.getFontScale() >= MIN_LARGE_FONT_SCALE;
  return { hasLargeText, isCompact: hasLargeText || width < MIN_REGULAR_WIDTH };
};

export default useLayoutMode;
