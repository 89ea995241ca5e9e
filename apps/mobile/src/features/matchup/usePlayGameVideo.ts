import type { CoveredVideo } from '@freshice/api-contract';
import { useNavigation } from '@react-navigation/native';
import type { GameRef } from '../../api/apiClient';
import { useMessages } from '../../i18n/useMessages';
import { formatMatchup, type Matchup } from './matchup';

/** Returns a function that opens this game's recap or condensed game in the player. */
export function usePlayGameVideo(game: GameRef, matchup: Matchup): (video: CoveredVideo) => void {
  const messages = useMessages();
  const navigation = useNavigation();

  return (video) => {
    navigation.navigate('VideoPlayer', {
      game,
      video,
      title: formatMatchup(matchup),
      subtitle: messages.videos[video.kind].title,
    });
  };
}
