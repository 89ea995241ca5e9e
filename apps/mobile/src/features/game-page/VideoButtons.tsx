import { type CoveredGame, listCoveredVideoKinds } from '@freshice/api-contract';
import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { SlantButton } from '../../ui/SlantButton';
import { findVideo } from '../matchup/coveredGame';
import type { Matchup } from '../matchup/matchup';
import { usePlayGameVideo } from '../matchup/usePlayGameVideo';

interface Props {
  game: CoveredGame;
  matchup: Matchup;
  isOffline: boolean;
}

/** Shows a button for each kind of video that the league has, so a missing video does not shift the layout. */
export function VideoButtons({ game, matchup, isOffline }: Props): ReactNode {
  const messages = useMessages();
  const playVideo = usePlayGameVideo(game, matchup);

  return (
    <View style={styles.row}>
      {listCoveredVideoKinds(game.leagueId).map((kind) => {
        const video = findVideo(game, kind);
        if (!video)
          return (
            <SlantButton
              key={kind}
              label={messages.videos[kind].notReady}
              isDisabled
              style={styles[kind]}
            />
          );
        return (
          <SlantButton
            key={kind}
            label={messages.videos[kind].title}
            caption={isOffline ? messages.connection.offline : undefined}
            icon={kind === 'recap' ? 'play' : 'play-outline'}
            variant={kind === 'recap' ? 'gold' : 'outline'}
            isDisabled={isOffline}
            onPress={() => playVideo(video)}
            style={styles[kind]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  recap: { flexGrow: 1, flexBasis: 160 },
  condensed: { flexGrow: 8, flexBasis: 170 },
});
