import type { Team } from '@freshice/api-contract';
import type { Palette } from '@freshice/design-tokens';
import { colord, extend } from 'colord';
import contrastPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';

extend([contrastPlugin, labPlugin]);

/** The WCAG minimum for graphics. */
const MIN_GRAPHIC_CONTRAST = 3;
/** CIEDE2000 difference, from 0 to 1, below which two halves of a bar read as one colour. */
const MIN_COLOR_DIFFERENCE = 0.2;
const LIGHTNESS_STEP = 0.05;

function adjustForSurface(teamColor: string, palette: Palette): string {
  const step = colord(palette.surface).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let color = teamColor;
  while (colord(color).contrast(palette.surface) < MIN_GRAPHIC_CONTRAST) {
    color = colord(color).lighten(step).toHex();
  }
  return color;
}

/** The team's primary colour, lightened or darkened until it is visible on a panel. */
export function getTeamAccent(team: Team, palette: Palette): string {
  return adjustForSurface(team.primaryColor, palette);
}

/** A colour for `team` that is distinguishable from the accent of `opponent`. */
export function getDistinctTeamAccent(team: Team, opponent: Team, palette: Palette): string {
  const opponentAccent = colord(getTeamAccent(opponent, palette));
  const candidates = [team.primaryColor, team.secondaryColor].map((color) =>
    adjustForSurface(color, palette),
  );
  return (
    candidates.find((color) => opponentAccent.delta(color) >= MIN_COLOR_DIFFERENCE) ?? palette.text
  );
}

export function getJerseyTextColor(team: Team, palette: Palette): keyof Palette {
  const jerseyColor = colord(team.primaryColor);
  return jerseyColor.contrast(palette.onDarkFill) >= jerseyColor.contrast(palette.onLightFill)
    ? 'onDarkFill'
    : 'onLightFill';
}
