export interface Palette {
  background: string;
  backgroundTransparent: string;
  /** The rings of the background texture. */
  texture: string;
  surface: string;
  /** A surface tinted with the accent: goal rows, table headers, stat tiles. */
  surfaceAccent: string;
  /** A surface tinted with the warning colour: a highlighted penalty. */
  surfaceWarning: string;
  border: string;
  divider: string;
  scrim: string;
  text: string;
  textSecondary: string;
  accent: string;
  accentGlow: string;
  /** The accent at zero opacity. A gradient to `transparent` would pass through grey. */
  accentTransparent: string;
  onAccent: string;
  /** Frames and text of a covered game that has a recap. */
  gold: string;
  goldFill: string;
  onGoldFill: string;
  /** Frames of other covered games. */
  blue: string;
  /** Frames of revealed and postponed games. */
  muted: string;
  warning: string;
  danger: string;
  dangerFill: string;
  selectedFill: string;
  selectedBorder: string;
  selectedGlow: string;
  /** Text and switch thumbs on `dangerFill`, `selectedFill` and dark team colours. */
  onDarkFill: string;
  /** Text on light team colours. */
  onLightFill: string;
}

export const darkPalette: Palette = {
  background: '#070708',
  backgroundTransparent: '#07070800',
  texture: '#121213',
  surface: '#000000',
  surfaceAccent: '#001213',
  surfaceWarning: '#332606',
  border: '#383838',
  divider: '#222222',
  scrim: '#0000009E',
  text: '#F4F7FF',
  textSecondary: '#9EABC9',
  accent: '#00F5FF',
  accentGlow: '#00F5FF59',
  accentTransparent: '#00F5FF00',
  onAccent: '#050508',
  gold: '#E8C547',
  goldFill: '#E8C547',
  onGoldFill: '#120E08',
  blue: '#3D9EFF',
  muted: '#7D93AE',
  warning: '#FBBF24',
  danger: '#F87171',
  dangerFill: '#DC2626',
  selectedFill: '#7E22CE',
  selectedBorder: '#A855F7',
  selectedGlow: '#A855F773',
  onDarkFill: '#FFFFFF',
  onLightFill: '#000000',
};

export const lightPalette: Palette = {
  background: '#EEF3F3',
  backgroundTransparent: '#EEF3F300',
  texture: '#E8EDED',
  surface: '#FFFFFF',
  surfaceAccent: '#EDF8F8',
  surfaceWarning: '#FDEFC8',
  border: '#C3CCCD',
  divider: '#DDE3E4',
  scrim: '#1220229E',
  text: '#122022',
  textSecondary: '#4F6076',
  accent: '#00707A',
  accentGlow: '#00707A33',
  accentTransparent: '#00707A00',
  onAccent: '#FFFFFF',
  gold: '#7A5F00',
  goldFill: '#E8C547',
  onGoldFill: '#120E08',
  blue: '#0B5FB8',
  muted: '#4F6076',
  warning: '#8A4B00',
  danger: '#B91C1C',
  dangerFill: '#DC2626',
  selectedFill: '#7E22CE',
  selectedBorder: '#A855F7',
  selectedGlow: '#A855F74D',
  onDarkFill: '#FFFFFF',
  onLightFill: '#000000',
};
