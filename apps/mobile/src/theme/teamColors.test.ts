import { darkPalette, lightPalette } from '@freshice/design-tokens';
import { colord } from 'colord';
import { getDistinctTeamAccent, getTeamAccent } from './teamColors';

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'gold', 'blue', 'muted', 'warning'];
const TEXT_AND_BACKGROUND_PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ['background', 'texture', 'surface', 'surfaceAccent'].map((background) => [text, background]),
  ),
  ['warning', 'surfaceWarning'],
  ['textSecondary', 'surfaceWarning'],
  ['onAccent', 'accent'],
  ['onGoldFill', 'goldFill'],
  ['onDarkFill', 'dangerFill'],
  ['onDarkFill', 'selectedFill'],
];

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('%s theme', (_name, palette) => {
  it('has a contrast of 4.5:1 for all text', () => {
    const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
      ([text, background]) => colord(palette[text]).contrast(palette[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(['#000000', '#002654', '#FFD100', '#FFFFFF'])(
    'makes the team colour %s visible on a panel',
    (primaryColor) => {
      expect(
        colord(getTeamAccent({ primaryColor }, palette)).contrast(palette.surface),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  it('uses the secondary colour when both teams wear the same colour', () => {
    const team = { primaryColor: '#003087', secondaryColor: '#FFB81C' };

    expect(getDistinctTeamAccent(team, { primaryColor: '#002654' }, palette)).toBe(
      getTeamAccent({ primaryColor: '#FFB81C' }, palette),
    );
  });
});
