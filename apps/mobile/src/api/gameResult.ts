import { gameDetailsResponseSchema, gameSchema } from '@freshice/api-contract';
import { z } from 'zod';

/** The details response of a final game, whose result fields are not null. */
export const gameResultSchema = gameDetailsResponseSchema.extend({
  game: gameSchema.extend({
    homeScore: z.int(),
    awayScore: z.int(),
    endType: gameSchema.shape.endType.unwrap(),
  }),
});

export type GameResult = z.infer<typeof gameResultSchema>;
export type FinalGame = GameResult['game'];
