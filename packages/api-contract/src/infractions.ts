import { z } from 'zod';

/** One vocabulary for all leagues. Feed adapters map to it and the app translates it. */
export const INFRACTIONS = [
  'abuseOfOfficials',
  'benchMinor',
  'boarding',
  'brokenStick',
  'buttEnding',
  'charging',
  'checkingFromBehind',
  'checkToHead',
  'clipping',
  'closingHandOnPuck',
  'crossChecking',
  'delayOfGame',
  'diving',
  'elbowing',
  'fighting',
  'gameMisconduct',
  'goaltenderInterference',
  'headButting',
  'highSticking',
  'holding',
  'holdingTheStick',
  'hooking',
  'illegalEquipment',
  'instigator',
  'interference',
  'kicking',
  'kneeing',
  'leavingTheBench',
  'matchPenalty',
  'misconduct',
  'penaltyShot',
  'roughing',
  'slashing',
  'slewFooting',
  'spearing',
  'throwingEquipment',
  'tooManyPlayers',
  'tripping',
  'unsportsmanlikeConduct',
  'other',
] as const;

/** An installed app reads an infraction that a later server adds as `other`. */
export const infractionSchema = z.enum(INFRACTIONS).catch('other');
export type Infraction = z.infer<typeof infractionSchema>;
