import type { LeagueId } from '@freshice/api-contract';

/** Identifies a game and says nothing else about it. The app opens that game covered. */
export interface PushMessage {
  leagueId: LeagueId;
  gameId: string;
}

export interface PushService {
  register(): Promise<void>;
  /** Calls `listener` for each message that the viewer opens. Returns an unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
