import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  CACHE_KEY_PREFIX,
  CACHE_MAX_AGE_MS,
  CACHE_MAX_ENTRY_COUNT,
} from '../../src/api/cacheStorage';
import {
  openAndRevealGame,
  openGame,
  pressButton,
  pressControl,
  setAppState,
} from '../support/actions';
import { buildGame, OTHER_TEAMS } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { serializeStorage } from '../support/snapshots';

async function listCacheKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_KEY_PREFIX));
}

async function storeCacheEntry(name, ageMs) {
  const entry = {
    queryKey: ['standings', 'nhl', name],
    state: { dataUpdatedAt: Date.now() - ageMs },
  };
  await AsyncStorage.setItem(`${CACHE_KEY_PREFIX}-${name}`, JSON.stringify(entry));
}

describe('format version 1', () => {
  it('opens stored settings', async () => {
    await AsyncStorage.setItem(
      'freshice.settings',
      '{"state":{"hasCompletedWelcome":true,"followedLeagues":["nhl","shl"],"selectedLeague":"shl","matchupOrder":"awayAtHome","timeZone":"Europe/Stockholm","dayMode":"calendar","theme":"dark","language":"sv","tvRegion":"CA"},"version":1}',
    );

    await renderApp({ settings: null });

    expect(screen.getByRole('tab', { name: 'SHL' })).toBeSelected();
    await pressControl('tab', 'Inställningar');
    expect(screen.getByRole('switch', { name: 'Liiga' })).not.toBeChecked();
    for (const name of ['Borta @ hemma', 'Min kalender', 'Mörkt'])
      expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(screen.getByLabelText('Tidszon, Stockholm')).toBeOnTheScreen();
    expect(screen.getByLabelText('TV-region, Kanada')).toBeOnTheScreen();
  });

  it('opens stored reveals', async () => {
    await AsyncStorage.setItem(
      'freshice.reveals',
      '{"state":{"games":{"nhl/2026020169":{"revealedAt":1792926000000,"via":"recapEnd"}}},"version":1}',
    );

    await renderApp();

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });
});

describe('corrupt data', () => {
  it.each([
    ['truncated', (json) => json.slice(0, 40)],
    ['of another shape', (json) => json.replaceAll('"teams"', '"clubs"')],
  ])('loses no setting or reveal when cache entries are %s', async (_name, corruptJson) => {
    const { restartApp } = await renderApp({ settings: { matchupOrder: 'awayAtHome' } });
    await openAndRevealGame('Golden Knights');
    for (const key of await listCacheKeys())
      await AsyncStorage.setItem(key, corruptJson(await AsyncStorage.getItem(key)));

    await restartApp();

    expect(screen.getByText('1 – 2')).toBeOnTheScreen();
  });

  it.each([
    { timeZone: 'Mars/Olympus' },
    { language: 'tlh' },
    { followedLeagues: [] },
    { theme: 7 },
  ])('keeps the other settings beside %j', async (invalidSetting) => {
    await renderApp({ settings: { matchupOrder: 'awayAtHome', ...invalidSetting } });

    expect(
      screen.getByLabelText('Golden Knights @ Blue Jackets, 19:00, Finished'),
    ).toBeOnTheScreen();
  });

  it('keeps the other reveals beside a corrupt one', async () => {
    const games = { 'nhl/1': 'corrupt', 'nhl/2': { revealedAt: 1, via: 'button' } };
    await AsyncStorage.setItem(
      'freshice.reveals',
      JSON.stringify({ version: 1, state: { games } }),
    );

    await renderApp({ games: [buildGame({ id: '2', teams: OTHER_TEAMS })] });

    expect(screen.getByText('2 – 1')).toBeOnTheScreen();
  });
});

it('says so when a change cannot be saved', async () => {
  await renderApp();
  await openGame();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Reveal score');

  expect(screen.getByText(/^Could not save the change/)).toBeOnTheScreen();
});

describe('cache pruning', () => {
  it('keeps only the newest entries', async () => {
    await renderApp();
    const newestKeys = await listCacheKeys();
    for (let index = 1; index <= CACHE_MAX_ENTRY_COUNT; index += 1)
      await storeCacheEntry(`old-${index}`, index * 1000);

    await setAppState('background');

    expect(await listCacheKeys()).toHaveLength(CACHE_MAX_ENTRY_COUNT);
    expect(await listCacheKeys()).toEqual(expect.arrayContaining(newestKeys));
  });

  it('deletes an expired entry', async () => {
    await renderApp();
    await storeCacheEntry('expired', CACHE_MAX_AGE_MS + 1);

    await setAppState('background');

    expect(await serializeStorage()).not.toContain('expired');
  });

  it('deletes a stored result whose game is covered', async () => {
    const { restartApp } = await renderApp();
    await openAndRevealGame();
    await AsyncStorage.removeItem('freshice.reveals');
    await restartApp();

    await setAppState('background');

    expect(await serializeStorage()).not.toContain('homeScore');
  });
});
