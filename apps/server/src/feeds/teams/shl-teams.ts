import type { TeamRow } from './team-row.ts';

export const SHL_TEAMS: TeamRow[] = [
  ['4519-4519Rdei6', 'IFB', 'IF Björklöven', 'Björklöven', '#00613A', '#FFD400'],
  ['1ab8-1ab8bfj7N', 'BIF', 'Brynäs IF', 'Brynäs', '#111111', '#F9C716'],
  ['2459-2459QTs1f', 'DIF', 'Djurgårdens IF', 'Djurgården', '#0B2559', '#FFD200'],
  ['087a-087aTQv9u', 'FHC', 'Frölunda HC', 'Frölunda', '#B5122E', '#0C5240'],
  ['752c-752c12zB7Z', 'FBK', 'Färjestad BK', 'Färjestad', '#006341', '#D4AF37'],
  ['3db0-3db09jXTE', 'HV71', 'HV71', 'HV71', '#0A2240', '#FFCB05'],
  ['41c4-41c4BiYZU', 'LHC', 'Linköping HC', 'Linköping', '#0A2355', '#D91E2A'],
  ['1a71-1a71gTHKh', 'LHF', 'Luleå Hockey', 'Luleå', '#C8102E', '#FFC72C'],
  ['8e6f-8e6fUXJvi', 'MIF', 'Malmö Redhawks', 'Malmö', '#111111', '#D2122E'],
  ['ee93-ee93uy4oW', 'RBK', 'Rögle BK', 'Rögle', '#007A3D', '#FFFFFF'],
  ['50e6-50e6DYeWM', 'SKE', 'Skellefteå AIK', 'Skellefteå', '#111111', '#FDC300'],
  ['31d1-31d1NbSlR', 'TIK', 'Timrå IK', 'Timrå', '#D0112B', '#FFFFFF'],
  ['fe02-fe02mf1FN', 'VLH', 'Växjö Lakers', 'Växjö', '#042C5C', '#F37021'],
  ['82eb-82ebmgaJ8', 'ÖRE', 'Örebro Hockey', 'Örebro', '#D8232A', '#FFFFFF'],
];

/** Relegated teams, which appear in earlier seasons. */
export const FORMER_SHL_TEAMS: TeamRow[] = [
  ['9541-95418PpkP', 'LIF', 'Leksands IF', 'Leksand', '#123A85', '#FFFFFF'],
  ['110b-110bJcIAI', 'MODO', 'MoDo Hockey', 'MoDo', '#C8102E', '#00573F'],
  ['259b-259bYGVIp', 'IKO', 'IK Oskarshamn', 'Oskarshamn', '#14306B', '#D9232E'],
];
