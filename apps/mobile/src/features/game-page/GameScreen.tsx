import { LEAGUES } from '@freshice/api-contract';
import { type ReactNode, useEffect } from 'react';
import { NotFoundError } from '../../api/apiClient';
import { useIsOffline } from '../../api/connection';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useMessages } from '../../i18n/useMessages';
import { showGameNotFound } from '../../navigation/showGameNotFound';
import type { RootScreenProps } from '../../navigation/types';
import { BackButton, Header } from '../../ui/Header';
import { LoadError } from '../../ui/LoadError';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Skeleton } from '../../ui/Skeleton';
import { ShareButton } from '../sharing/ShareButton';
import { GamePage } from './GamePage';
import { useCoveredGame } from './useCoveredGame';

export function GameScreen({ navigation, route }: RootScreenProps<'Game'>): ReactNode {
  const { game: gameRef, startsCovered = false } = route.params;
  const { toastStore } = useAppRuntime();
  const messages = useMessages();
  const { cachedGame, error } = useCoveredGame(gameRef);
  const isNotFound = error instanceof NotFoundError;
  const hasFailed = error !== null && !isNotFound;
  const isOffline = useIsOffline() || hasFailed;

  useEffect(() => {
    if (isNotFound) showGameNotFound(navigation, toastStore);
  }, [isNotFound, navigation, toastStore]);

  return (
    <Screen>
      <Header
        title={LEAGUES[gameRef.leagueId].name}
        left={<BackButton />}
        right={cachedGame && <ShareButton game={cachedGame.game} teams={cachedGame.teams} />}
      />
      {cachedGame ? (
        <GamePage {...cachedGame} isOffline={isOffline} startsCovered={startsCovered} />
      ) : (
        <ScreenScrollView>
          {hasFailed ? (
            <LoadError title={messages.game.loadFailed} />
          ) : (
            <Skeleton blockHeights={[140, 56, 56, 100]} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
