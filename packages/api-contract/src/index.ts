export * from './covered-game.ts';
export * from './days.ts';
export * from './game-result.ts';
export * from './infractions.ts';
export * from './leagues.ts';
export * from './links.ts';
export * from './responses.ts';
export * from './standings.ts';
