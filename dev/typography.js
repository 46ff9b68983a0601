import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';
import { MAX_DISPLAY_FONT_SCALE, MIN_DISPLAY_FONT_SIZE } from '../src/styles/tokens';

/** The first families of the system font stacks of react-native-web and of Paper. */
const SYSTEM_FAMILIES = ['-apple-system', 'Roboto'];
const FONTS_BY_WEIGHT = { 400: Inter_400Regular, 600: Inter_600SemiBold };

/** Inter is wider than the phones' system fonts at the same size. */
const SIZE_ADJUSTMENT = '96%';

export const installPhoneFont = () => {
  for (const family of SYSTEM_FAMILIES) {
    for (const [weight, font] of Object.entries(FONTS_BY_WEIGHT)) {
      const source = `url("${Asset.fromModule(font).uri}")`;
      document.fonts.add(new FontFace(family, source, { weight, sizeAdjust: SIZE_ADJUSTMENT }));
    }
  }
};

/** Emulates the phone's text size setting by scaling the font sizes in the loaded style sheets. */
export const scaleText = (fontScale) => {
  const styles = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .map((rule) => rule.style);
  for (const style of styles.filter(Boolean)) {
    const fontSize = style.fontSize.endsWith('px') && parseFloat(style.fontSize);
    if (fontSize) {
      const scale =
        fontSize >= MIN_DISPLAY_FONT_SIZE ? Math.min(fontScale, MAX_DISPLAY_FONT_SCALE) : fontScale;
      style.fontSize = `${fontSize * scale}px`;
      style.setProperty('--font-scale', scale);
    }
    if (style.lineHeight.endsWith('px')) {
      style.lineHeight = `calc(${style.lineHeight} * var(--font-scale, 1))`;
    }
  }
};
