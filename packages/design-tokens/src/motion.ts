export const durationsMs = {
  dayChange: 240,
  revealFlashIn: 140,
  revealFlashOut: 520,
  skeletonPulse: 700,
  toastFade: 200,
  toastVisible: 4000,
} as const;
