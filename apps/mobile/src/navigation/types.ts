import type { Team, Video } from '@freshice/api-contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GameRef } from '../api/apiClient';

export type TabParams = {
  Games: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  /** Welcome until it is completed, then the tabs. */
  Home: NavigatorScreenParams<TabParams> | undefined;
  /** `startsCovered` covers the page even if the game is revealed on this device. */
  Game: { game: GameRef; startsCovered?: boolean };
  /** `title` and `subtitle` are shown while the video loads and while it is paused. */
  VideoPlayer: { game: GameRef; video: Video; title: string; subtitle: string };
  TeamCard: { team: Team; gameDay: string };
  PlayerCard: { game: GameRef; playerId: string };
  TimeZone: undefined;
  Language: undefined;
  TvRegion: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
