const SHARED_COLORS = {
  heroStart: '#2C3E50',
  heroEnd: '#1A2634',
  heroControl: '#434F5D',
  onHero: '#FBF7F1',
  onHeroVariant: '#C5CEDA',
  accent: '#E3C273',
  onAccent: '#1A2634',
  accentBorder: '#C9A961',
  heroOutline: 'rgba(201, 169, 97, 0.55)',
  tabBar: '#1A2634',
  onTabBar: '#A9B4C2',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  background: '#F8F1E7',
  surface: '#FFFDF9',
  surfaceVariant: '#F0E4D2',
  onSurface: '#1F2D3D',
  onSurfaceVariant: '#665A4C',
  outline: '#94846C',
  outlineVariant: '#E8DCC8',
  primary: '#2C3E50',
  onPrimary: '#FFFFFF',
  secondary: '#6B4423',
  error: '#8C3B2A',
  errorContainer: '#F8E1DA',
  warning: '#6E4A00',
  warningContainer: '#FBEBC3',
  success: '#2C6140',
  successContainer: '#DFEEDD',
  checkbox: '#2C6140',
  backdrop: 'rgba(17, 25, 35, 0.56)',
};

const DARK_COLORS = {
  background: '#111923',
  surface: '#1B2633',
  surfaceVariant: '#263445',
  onSurface: '#F3EBDD',
  onSurfaceVariant: '#B3AC9F',
  outline: '#75839A',
  outlineVariant: '#2B394A',
  primary: '#E3C273',
  onPrimary: '#1A2634',
  secondary: '#E3C273',
  error: '#F2A896',
  errorContainer: '#44221C',
  warning: '#F0CF82',
  warningContainer: '#3B3013',
  success: '#9AD3A9',
  successContainer: '#1C3627',
  // expo-checkbox always draws a white check mark, so its fill is darker than `success`.
  checkbox: '#3F8A5B',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};

export const SHADOWS = {
  card: '0 1px 4px rgba(43, 34, 22, 0.08)',
  floating: '0 4px 12px rgba(17, 25, 35, 0.28)',
};

/** Assigns each remaining Paper color, so that none keeps its default purple. */
const mapPaperColors = (colors) => ({
  primaryContainer: colors.surfaceVariant,
  onPrimaryContainer: colors.onSurface,
  onSecondary: colors.onPrimary,
  secondaryContainer: colors.surfaceVariant,
  onSecondaryContainer: colors.onSurface,
  tertiary: colors.secondary,
  onTertiary: colors.onPrimary,
  tertiaryContainer: colors.warningContainer,
  onTertiaryContainer: colors.warning,
  onError: colors.onPrimary,
  onErrorContainer: colors.error,
  onBackground: colors.onSurface,
  surfaceDisabled: colors.surfaceVariant,
  onSurfaceDisabled: colors.outline,
  inverseSurface: SHARED_COLORS.heroStart,
  inverseOnSurface: SHARED_COLORS.onHero,
  inversePrimary: SHARED_COLORS.accent,
  shadow: SHARED_COLORS.heroEnd,
  scrim: SHARED_COLORS.heroEnd,
  elevation: {
    level0: SHARED_COLORS.transparent,
    level1: colors.surface,
    level2: colors.surface,
    level3: colors.surface,
    level4: colors.surface,
    level5: colors.surface,
  },
});

/** PaperProvider supplies the other theme fields. Importing its themes would bundle all of Paper. */
const createTheme = ({ dark, colors }) => ({
  dark,
  colors: { ...SHARED_COLORS, ...mapPaperColors(colors), ...colors },
});

export const LIGHT_THEME = createTheme({ dark: false, colors: LIGHT_COLORS });
export const DARK_THEME = createTheme({ dark: true, colors: DARK_COLORS });

/** Pairs of color tokens for pills, banners, tiles and buttons. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurface' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceVariant', foreground: 'secondary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  hero: { background: 'heroControl', foreground: 'onHero' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  success: { background: 'successContainer', foreground: 'success' },
  error: { background: 'errorContainer', foreground: 'error' },
  destructive: { background: 'error', foreground: 'onError' },
};
