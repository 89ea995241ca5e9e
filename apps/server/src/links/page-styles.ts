import {
  darkPalette,
  lightPalette,
  opacity,
  sizes,
  skew,
  spacing,
  typeScale,
  type Palette,
} from '@freshice/design-tokens';
import { FONT_FACE_RULES } from './fonts.ts';
import type { Html } from './html.ts';

interface TextStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: string;
}

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

function declareText(style: TextStyle, family: string): string {
  const { fontSize, lineHeight, letterSpacing = 0, textTransform = 'none' } = style;
  return `font: ${fontSize}px/${lineHeight}px ${family}, sans-serif;
    letter-spacing: ${letterSpacing}px; text-transform: ${textTransform};`;
}

const STYLE_RULES = `
${FONT_FACE_RULES}
:root { color-scheme: dark light; ${declareColors(darkPalette)} }
@media (prefers-color-scheme: light) { :root { ${declareColors(lightPalette)} } }
* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  ${declareText(typeScale.lead, 'system-ui')}
  display: grid; min-height: 100dvh; place-items: center;
  padding: ${spacing.xxl}px ${spacing.lg}px;
  color: var(--text); text-align: center; overflow-wrap: anywhere;
  background: radial-gradient(circle, transparent 1.5px, var(--texture) 2px 3px, transparent 3.5px)
    0 0 / 8px 8px var(--background);
}
main { display: grid; gap: ${spacing.xl}px; width: 100%; max-width: ${sizes.maxContentWidth}px; }
header { ${declareText(typeScale.hero, "'Bebas Neue'")} }
header::after {
  content: ''; display: block; height: 2px; margin: ${spacing.sm}px 0;
  background: linear-gradient(90deg, var(--accentTransparent), var(--accent), var(--accentTransparent));
}
h1 { ${declareText(typeScale.heading, 'Oxanium')} transform: skewX(${skew.text}); }
p { color: var(--textSecondary); text-wrap: balance; }
.frame {
  position: relative; display: grid; gap: ${spacing.md}px;
  padding: ${spacing.xxl}px ${spacing.md}px ${spacing.xl}px;
  border: 1px solid var(--frame); --frame: var(--muted);
}
.matchup { grid-template-columns: 1fr auto 1fr; --frame: var(--gold); }
.label { ${declareText(typeScale.label, 'Oxanium')} color: var(--textSecondary); }
.frame-label {
  ${declareText(typeScale.button, 'Oxanium')}
  position: absolute; top: 0; left: 50%; padding: 0 ${spacing.sm}px; white-space: nowrap;
  transform: translate(-50%, -50%) skewX(${skew.text});
  color: var(--frame); background: var(--background);
}
.column { display: grid; gap: ${spacing.sm}px; place-items: center; align-content: start; }
.jersey { width: 84px; max-width: 100%; font: 15px Oxanium, sans-serif; }
.team-name { ${declareText(typeScale.teamName, 'Oxanium')} transform: skewX(${skew.text}); }
.cover {
  margin-top: ${spacing.md}px; padding: ${spacing.md}px ${spacing.xl}px;
  border: 1px solid var(--border); transform: skewX(${skew.button});
  background: repeating-linear-gradient(135deg, var(--border) 0 1px, transparent 1px 6px);
}
.cover svg { display: block; width: 24px; transform: skewX(calc(-1 * ${skew.button})); }
.button {
  ${declareText(typeScale.button, 'Oxanium')}
  display: grid; min-height: ${sizes.buttonHeight}px; margin: 0 ${spacing.xs}px; place-items: center;
  color: var(--onGoldFill); background: var(--goldFill);
  text-decoration: none; transform: skewX(${skew.button});
}
.button:active { opacity: ${opacity.pressed}; }
.button:focus-visible { outline: 2px solid var(--accent); outline-offset: 3px; }
footer { ${declareText(typeScale.caption, 'system-ui')} }
`;

export const PAGE_STYLES: Html = { markup: `<style>${STYLE_RULES}</style>` };
