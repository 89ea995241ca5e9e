export const fontFamilies = {
  display: 'BebasNeue_400Regular',
  semiBold: 'Oxanium_600SemiBold',
  bold: 'Oxanium_700Bold',
  score: 'Montserrat_700Bold_Italic',
} as const;

const { display, score } = fontFamilies;
// Oxanium's letters sit above the middle of their line. `paddingTop` centres them.
const semiBold = { fontFamily: fontFamilies.semiBold, paddingTop: 2 };
const bold = { fontFamily: fontFamilies.bold, paddingTop: 2 };
const textTransform = 'uppercase';

/** Roles without a `fontFamily` use the system font. */
export const typeScale = {
  hero: { fontFamily: display, fontSize: 44, lineHeight: 52, letterSpacing: 9, textTransform },
  title: { fontFamily: display, fontSize: 26, lineHeight: 32, letterSpacing: 5, textTransform },
  heading: { ...bold, fontSize: 20, lineHeight: 25, letterSpacing: 0.4, textTransform },
  teamName: { ...semiBold, fontSize: 13, lineHeight: 17, letterSpacing: 0.5, textTransform },
  button: { ...semiBold, fontSize: 13, lineHeight: 17, letterSpacing: 1.3, textTransform },
  label: { ...semiBold, fontSize: 11, lineHeight: 15, letterSpacing: 1.3, textTransform },
  badge: { ...bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.4 },
  rowTitle: { ...semiBold, fontSize: 15, lineHeight: 20 },
  value: { ...bold, fontSize: 18, lineHeight: 23 },
  time: { ...bold, fontSize: 24, lineHeight: 30 },
  largeValue: { ...bold, fontSize: 28, lineHeight: 35 },
  smallScore: { fontFamily: score, fontSize: 16, lineHeight: 20 },
  score: { fontFamily: score, fontSize: 26, lineHeight: 32 },
  largeScore: { fontFamily: score, fontSize: 34, lineHeight: 42 },
  lead: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typeScale;
