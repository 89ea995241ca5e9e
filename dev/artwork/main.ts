import { darkPalette, lightPalette, type Palette } from '@freshice/design-tokens';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../support/launch-chromium.ts';
import { JERSEY_BODY, JERSEY_STRIPES, JERSEY_TRIM } from './jersey.ts';
import { drawCenteredLogo, drawLogo } from './logo.ts';

const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

interface Artwork {
  fileName: string;
  svgContent: string;
  width: number;
  height: number;
  scale: number;
}

function drawTexture(palette: Palette, ringScale: number): string {
  return `<pattern id="rings" width="8" height="8" patternUnits="userSpaceOnUse" patternTransform="scale(${ringScale})">
      <circle cx="4" cy="4" r="2.2" fill="none" stroke="${palette.texture}" stroke-width="1.4"/>
    </pattern>
    <rect width="100%" height="100%" fill="${palette.background}"/>
    <rect width="100%" height="100%" fill="url(#rings)"/>`;
}

function drawAppIcon(): string {
  const logo = drawCenteredLogo(darkPalette.accent, 800);
  return `${drawTexture(darkPalette, 4)}<g style="filter: drop-shadow(0 0 56px ${darkPalette.accentGlow})">${logo}</g>`;
}

const jerseySize = { width: 160, height: 140, scale: 1.5 };
const iconSize = { width: 1024, height: 1024, scale: 1 };

const artworks: Artwork[] = [
  { fileName: 'jersey-body', svgContent: JERSEY_BODY, ...jerseySize },
  { fileName: 'jersey-stripes', svgContent: JERSEY_STRIPES, ...jerseySize },
  { fileName: 'jersey-trim', svgContent: JERSEY_TRIM, ...jerseySize },
  { fileName: 'logo', svgContent: drawLogo('#fff'), width: 200, height: 120, scale: 1.6 },
  { fileName: 'icon', svgContent: drawAppIcon(), ...iconSize },
  // Android masks an adaptive icon and a splash image to a circle of about 60% of the width.
  { fileName: 'adaptive-icon', svgContent: drawCenteredLogo(darkPalette.accent, 560), ...iconSize },
  { fileName: 'splash-light', svgContent: drawCenteredLogo(lightPalette.accent, 560), ...iconSize },
  ...Object.entries({ dark: darkPalette, light: lightPalette }).flatMap(([themeName, palette]) =>
    [1, 2, 3].map((scale) => ({
      fileName: `texture-${themeName}${scale === 1 ? '' : `@${scale}x`}`,
      svgContent: drawTexture(palette, 1),
      width: 64,
      height: 64,
      scale,
    })),
  ),
];

const browser = await launchChromium();
const page = await browser.newPage();
for (const { fileName, svgContent, width, height, scale } of artworks) {
  await page.setViewportSize({ width: width * scale, height: height * scale });
  await page.setContent(
    `<svg viewBox="0 0 ${width} ${height}" style="position: fixed; inset: 0">${svgContent}</svg>`,
  );
  await page.screenshot({
    path: fileURLToPath(new URL(`${fileName}.png`, OUTPUT_DIRECTORY)),
    omitBackground: true,
  });
}
await browser.close();
