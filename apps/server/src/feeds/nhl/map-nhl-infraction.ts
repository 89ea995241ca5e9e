import type { Infraction } from '@freshice/api-contract';

/** A `descKey` names its variant in a suffix, as in `delaying-game-puck-over-glass`. */
const INFRACTION_BY_PREFIX: Record<string, Infraction> = {
  'abuse-of-officials': 'abuseOfOfficials',
  'abusive-language': 'unsportsmanlikeConduct',
  aggressor: 'fighting',
  bench: 'benchMinor',
  boarding: 'boarding',
  'broken-stick': 'brokenStick',
  'butt-ending': 'buttEnding',
  charging: 'charging',
  'checking-from-behind': 'checkingFromBehind',
  clipping: 'clipping',
  'closing-hand-on-puck': 'closingHandOnPuck',
  'cross-checking': 'crossChecking',
  'delaying-game': 'delayOfGame',
  diving: 'diving',
  elbowing: 'elbowing',
  embellishment: 'diving',
  fighting: 'fighting',
  'game-misconduct': 'gameMisconduct',
  'goalie-removed-own-mask': 'delayOfGame',
  'head-butting': 'headButting',
  'high-sticking': 'highSticking',
  holding: 'holding',
  'holding-the-stick': 'holdingTheStick',
  hooking: 'hooking',
  'illegal-check-to-head': 'checkToHead',
  'illegal-equipment': 'illegalEquipment',
  'illegal-stick': 'illegalEquipment',
  instigator: 'instigator',
  'instigator-misconduct': 'misconduct',
  interference: 'interference',
  'interference-goalkeeper': 'goaltenderInterference',
  kicking: 'kicking',
  kneeing: 'kneeing',
  'match-penalty': 'matchPenalty',
  misconduct: 'misconduct',
  'playing-without-a-helmet': 'illegalEquipment',
  'ps-': 'penaltyShot',
  roughing: 'roughing',
  slashing: 'slashing',
  'slew-footing': 'slewFooting',
  spearing: 'spearing',
  'throwing-': 'throwingEquipment',
  'too-many-men': 'tooManyPlayers',
  tripping: 'tripping',
  'unsportsmanlike-conduct': 'unsportsmanlikeConduct',
};

const LONGEST_PREFIX_FIRST = Object.entries(INFRACTION_BY_PREFIX).sort(
  ([first], [second]) => second.length - first.length,
);

export function mapNhlInfraction(descKey: string): Infraction {
  return LONGEST_PREFIX_FIRST.find(([prefix]) => descKey.startsWith(prefix))?.[1] ?? 'other';
}
