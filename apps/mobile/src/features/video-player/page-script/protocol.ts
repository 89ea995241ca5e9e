/** Distinguishes our messages from those of players and advertisements that use the same bridge. */
export const MESSAGE_SENDER = 'freshice-player';

/** The fraction of its duration at which a video counts as watched. */
export const WATCHED_FRACTION = 0.98;

export type AdapterName = 'brightcove' | 'youTube' | 'plainVideo';

export interface PageConfig {
  adapterName: AdapterName;
  embedUrl: string;
  /** The duration according to the league's feed. */
  statedDurationSec: number | null;
  /** Replaces the page's title in the system's media controls. */
  title: string;
  startAtSec: number;
  /** Leaves the page's appearance and the start of playback to the league's player. */
  isLeaguePlayerShown: boolean;
}

export type PageCommand = { type: 'play' | 'pause' } | { type: 'seekBy'; offsetSec: number };
