import {
  type InitialState,
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import type { GameRef } from '../api/apiClient';
import { useAppRuntime } from '../bootstrap/appRuntime';
import { parseGameLink } from '../features/sharing/parseGameLink';
import { showToast } from '../ui/toastStore';
import { showGameNotFound } from './showGameNotFound';
import type { RootStackParams } from './types';

function buildGameParams(game: GameRef): RootStackParams['Game'] {
  return { game, startsCovered: true };
}

/**
 * Opens the covered page of the game in each incoming link or push message.
 * Returns the initial navigation state when a link launched the app.
 */
export function useGameLinks(
  navigation: NavigationContainerRef<RootStackParams>,
): InitialState | undefined {
  const { initialUrl, services, toastStore } = useAppRuntime();

  useEffect(() => {
    /** Replaces everything above Home, so no open page or sheet still shows this game's result. */
    function openGame(game: GameRef): void {
      navigation.dispatch(StackActions.popTo('Home'));
      navigation.dispatch(StackActions.push('Game', buildGameParams(game)));
    }

    const linkSubscription = Linking.addEventListener('url', ({ url }) => {
      const link = parseGameLink(url);
      if (link.kind === 'game') openGame(link.game);
      if (link.kind === 'malformed') showGameNotFound(navigation, toastStore);
    });
    const unsubscribeFromPush = services.pushService?.onMessage(({ leagueId, gameId }) =>
      openGame({ leagueId, id: gameId }),
    );
    services.pushService?.register().catch(console.warn);

    return () => {
      linkSubscription.remove();
      unsubscribeFromPush?.();
    };
  }, [navigation, services.pushService, toastStore]);

  const initialLink = parseGameLink(initialUrl ?? '');

  useEffect(() => {
    if (initialLink.kind === 'malformed') showToast(toastStore, 'gameNotFound');
  }, [initialLink.kind, toastStore]);

  if (initialLink.kind !== 'game') return undefined;
  return {
    routes: [{ name: 'Home' }, { name: 'Game', params: buildGameParams(initialLink.game) }],
  };
}
