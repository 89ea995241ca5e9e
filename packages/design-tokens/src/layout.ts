export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  screenGutter: 12,
  /** Width of the centred column on tablets. */
  maxContentWidth: 480,
  minTouchTarget: 44,
  rowHeight: 48,
  buttonHeight: 50,
  headerHeight: 52,
  tabBarHeight: 56,
} as const;

/** `skewX` angles. */
export const skew = {
  text: '-8deg',
  button: '-12deg',
  badge: '-14deg',
  segment: '-16deg',
} as const;

export const opacity = { pressed: 0.65, disabled: 0.4 } as const;
