/** One family for each weight: Android falls back to the system font when `fontWeight` is set. */
export const fontFamilies = {
  400: 'Outfit-Regular',
  500: 'Outfit-Medium',
  600: 'Outfit-SemiBold',
  700: 'Outfit-Bold',
  800: 'Outfit-ExtraBold',
};

/** Android clips a descender that leaves a tight line, unless the text has padding there. */
const DESCENDER_PADDING = { paddingBottom: 6, marginBottom: -6 };

/** `maxScale` caps the system's text size setting; text that is already large grows least. */
export const typography = {
  scoreXl: { fontSize: 120, lineHeight: 120, weight: 700, maxScale: 1 },
  scoreLg: { fontSize: 76, lineHeight: 80, letterSpacing: -1, weight: 700, maxScale: 1 },
  display: {
    fontSize: 40,
    lineHeight: 42,
    letterSpacing: -0.5,
    weight: 700,
    maxScale: 1.1,
    ...DESCENDER_PADDING,
  },
  heading: { fontSize: 28, lineHeight: 32, weight: 700, maxScale: 1.2 },
  title: { fontSize: 20, lineHeight: 24, weight: 700, maxScale: 1.3 },
  subtitle: { fontSize: 16, lineHeight: 20, weight: 600, maxScale: 1.5 },
  body: { fontSize: 15, lineHeight: 20, weight: 400, maxScale: 1.5 },
  bodyStrong: { fontSize: 15, lineHeight: 20, weight: 600, maxScale: 1.5 },
  caption: { fontSize: 13, lineHeight: 17, weight: 400, maxScale: 1.5 },
  label: { fontSize: 12, lineHeight: 16, weight: 600, maxScale: 1.3 },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    weight: 700,
    maxScale: 1.3,
  },
  axis: { fontSize: 11, lineHeight: 14, weight: 500, maxScale: 1.2 },
};
