import { type LeagueId, shiftDay } from '@freshice/api-contract';
import { durationsMs } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useRefresh } from '../../api/useRefresh';
import { useMessages } from '../../i18n/useMessages';
import { useToday } from '../../time/useToday';
import { LoadError } from '../../ui/LoadError';
import { OfflineBanner } from '../../ui/OfflineBanner';
import { ScreenScrollView } from '../../ui/ScreenScrollView';
import { Skeleton } from '../../ui/Skeleton';
import { DateBar } from './DateBar';
import { EmptyDay } from './EmptyDay';
import { GameRow } from './GameRow';
import { useGameList } from './useGameList';
import { usePrefetchDays } from './usePrefetchDays';

const SWIPE_DISTANCE = 24;
const MAX_SWIPE_VERTICAL_DRIFT = 16;

/** One league's date bar and games. */
export function LeagueGames({ leagueId }: { leagueId: LeagueId }): ReactNode {
  const messages = useMessages();
  const refresh = useRefresh();
  const today = useToday();
  const gameList = useGameList(leagueId);
  const { day = today, latestDay, selectDay, content } = gameList;
  usePrefetchDays(leagueId, gameList.day);

  const swipeGesture = usePanGesture({
    testID: 'day-swipe',
    runOnJS: true,
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    failOffsetY: [-MAX_SWIPE_VERTICAL_DRIFT, MAX_SWIPE_VERTICAL_DRIFT],
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled) selectDay(shiftDay(day, -Math.sign(translationX)));
    },
  });

  return (
    <>
      <DateBar day={day} today={today} latestDay={latestDay} onSelectDay={selectDay} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.fill}>
          <Animated.View
            key={day}
            entering={FadeIn.duration(durationsMs.dayChange)}
            style={styles.fill}
          >
            <ScreenScrollView testID="game-list" hasTabBar refresh={refresh}>
              {content.status === 'loading' && <Skeleton blockHeights={[120, 120, 120, 120]} />}
              {content.status === 'failed' && <LoadError title={messages.games.loadFailed} />}
              {content.status === 'loaded' && (
                <>
                  {content.isOffline && <OfflineBanner updatedAtMs={content.updatedAtMs} />}
                  {content.games.map(({ game, teams }) => (
                    <GameRow
                      key={game.id}
                      game={game}
                      teams={teams}
                      isOffline={content.isOffline}
                    />
                  ))}
                  {content.games.length === 0 && (
                    <EmptyDay
                      leagueId={leagueId}
                      day={day}
                      responses={content.responses}
                      onSelectDay={selectDay}
                    />
                  )}
                </>
              )}
            </ScreenScrollView>
          </Animated.View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
