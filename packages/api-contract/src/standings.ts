import { z } from 'zod';

export const teamStandingSchema = z.object({
  teamId: z.string(),
  asOfDate: z.iso.date(),
  rank: z.int(),
  points: z.int(),
  gamesPlayed: z.int(),
  /** The team's latest game in this row. The figures disclose that game's result. */
  lastCountedGame: z.object({ id: z.string(), startUtc: z.iso.datetime() }).nullable(),
});
export type TeamStanding = z.infer<typeof teamStandingSchema>;
