import type { Infraction } from '@freshice/api-contract';
import type { LiigaPenalty } from './liiga-detail-schemas.ts';

/** These rows repeat the code of the foul that they accompany. */
const INFRACTION_BY_MINUTES = new Map<number, Infraction>([
  [0, 'penaltyShot'],
  [10, 'misconduct'],
  [20, 'gameMisconduct'],
]);

/** The codes JR and VAR each cover two infractions, which only the name distinguishes. */
const INFRACTION_BY_NAME = new Map<string, Infraction>([
  ['Liian monta pelaajaa jäällä', 'tooManyPlayers'],
  ['Rikkoutunut maila', 'brokenStick'],
]);

const INFRACTION_BY_CODE = new Map<string, Infraction>([
  ['EST', 'interference'],
  ['EST-M', 'goaltenderInterference'],
  ['HUI', 'slashing'],
  ['JR', 'benchMinor'],
  ['KAM', 'tripping'],
  ['KAY', 'unsportsmanlikeConduct'],
  ['KII', 'holding'],
  ['KNP', 'elbowing'],
  ['KOR', 'highSticking'],
  ['KOU', 'hooking'],
  ['LTK', 'boarding'],
  ['M-KII', 'holdingTheStick'],
  ['POI', 'crossChecking'],
  ['POL', 'kneeing'],
  ['PTK', 'checkToHead'],
  ['RYN', 'charging'],
  ['SOP', 'abuseOfOfficials'],
  ['STK', 'checkingFromBehind'],
  ['SUK', 'diving'],
  ['SUL', 'closingHandOnPuck'],
  ['TAP', 'fighting'],
  ['VAR', 'illegalEquipment'],
  ['VII', 'delayOfGame'],
  ['VKV', 'roughing'],
]);

export function mapLiigaInfraction(penalty: LiigaPenalty): Infraction {
  return (
    INFRACTION_BY_MINUTES.get(penalty.penaltyMinutes) ??
    INFRACTION_BY_NAME.get(penalty.penaltyFaultName) ??
    INFRACTION_BY_CODE.get(penalty.penaltyFaultType) ??
    'other'
  );
}
