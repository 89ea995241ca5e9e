import type { TeamRow } from './team-row.ts';

export const LIIGA_TEAMS: TeamRow[] = [
  ['168761288', 'IFK', 'HIFK', 'HIFK', '#D2122E', '#14284B'],
  ['55786244', 'HPK', 'HPK', 'HPK', '#F37021', '#111111'],
  ['951626834', 'ILV', 'Ilves', 'Ilves', '#00693C', '#FFCD00'],
  ['238306801', 'JOK', 'Jokerit', 'Jokerit', '#16295C', '#E4202C'],
  ['292293444', 'JUK', 'Jukurit', 'Jukurit', '#12326E', '#FFD200'],
  ['219244634', 'JYP', 'JYP', 'JYP', '#111111', '#D71920'],
  ['859884935', 'KAL', 'KalPa', 'KalPa', '#FFD100', '#111111'],
  ['1368624751', 'KES', 'Kiekko-Espoo', 'K-Espoo', '#143C8C', '#FFC72C'],
  ['461765763', 'KOO', 'KooKoo', 'KooKoo', '#111111', '#F47920'],
  ['495643563', 'KÄR', 'Kärpät', 'Kärpät', '#111111', '#FDB913'],
  ['624554857', 'LUK', 'Lukko', 'Lukko', '#004B9B', '#FFDD00'],
  ['875886777', 'PEL', 'Pelicans', 'Pelicans', '#39B5D6', '#111111'],
  ['933686567', 'SAI', 'SaiPa', 'SaiPa', '#FFE000', '#111111'],
  ['626537494', 'SPO', 'Sport', 'Sport', '#D7182A', '#FFFFFF'],
  ['362185137', 'TAP', 'Tappara', 'Tappara', '#0B2D66', '#F26522'],
  ['651304385', 'TPS', 'TPS', 'TPS', '#111111', '#FFFFFF'],
  ['679171680', 'ÄSS', 'Ässät', 'Ässät', '#D6001C', '#111111'],
];
