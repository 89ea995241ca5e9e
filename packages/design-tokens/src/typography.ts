export const fontFamilies = {
  display: 'BebasNeue_400Regular',
  semiBold: 'Oxanium_600SemiBold',
  bold: 'Oxanium_700Bold',
  score: 'Montserrat_700Bold_Italic',
} as const;

const { display, semiBold, bold, score } = fontFamilies;
const textTransform = 'uppercase';

/** Roles without a `fontFamily` use the system font. */
export const typeScale = {
  hero: { fontFamily: display, fontSize: 44, lineHeight: 52, letterSpacing: 9, textTransform },
  title: { fontFamily: display, fontSize: 26, lineHeight: 32, letterSpacing: 5, textTransform },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: 0.4, textTransform },
  teamName: {
    fontFamily: semiBold,
    fontSize: 13,
    lineHeight: 17,
    letterSpacing: 0.5,
    textTransform,
  },
  button: { fontFamily: semiBold, fontSize: 13, lineHeight: 17, letterSpacing: 1.3, textTransform },
  label: { fontFamily: semiBold, fontSize: 11, lineHeight: 15, letterSpacing: 1.3, textTransform },
  badge: { fontFamily: bold, fontSize: 11, lineHeight: 15, letterSpacing: 0.4 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  value: { fontFamily: bold, fontSize: 18, lineHeight: 23 },
  time: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  largeValue: { fontFamily: bold, fontSize: 28, lineHeight: 35 },
  smallScore: { fontFamily: score, fontSize: 16, lineHeight: 20 },
  score: { fontFamily: score, fontSize: 26, lineHeight: 32 },
  largeScore: { fontFamily: score, fontSize: 34, lineHeight: 42 },
  lead: { fontSize: 16, lineHeight: 23 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typeScale;
