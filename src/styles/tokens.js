export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = { control: 12, card: 16, hero: 20, sheet: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const CONTROL_HEIGHT = 52;

export const HEADING_FONT_FAMILY = 'SourceSerif4_600SemiBold';

/** Display text is already large, so it scales less than body text and long words still fit. */
export const MAX_DISPLAY_FONT_SCALE = 1.5;
export const MIN_DISPLAY_FONT_SIZE = 24;

export const TYPOGRAPHY = {
  countdown: { fontFamily: HEADING_FONT_FAMILY, fontSize: 52, lineHeight: 58 },
  screenTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 24, lineHeight: 30 },
  cardTitle: { fontFamily: HEADING_FONT_FAMILY, fontSize: 19, lineHeight: 24 },
  article: { fontSize: 17, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  sectionLabel: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};
