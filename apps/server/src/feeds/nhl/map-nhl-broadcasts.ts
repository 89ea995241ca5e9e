import { TV_REGIONS, type Broadcast } from '@freshice/api-contract';
import { removeDuplicates } from '../remove-duplicates.ts';
import type { NhlBroadcast } from './nhl-schedule-schemas.ts';

/** The first match applies. A network without a match is shown as the feed names it. */
const NETWORK_NAMES: [codePattern: RegExp, name: string][] = [
  [/^SN$/, 'Sportsnet'],
  [/^SN\+$/, 'Sportsnet+'],
  [/^SN1$/, 'Sportsnet One'],
  [/^SN360$/, 'Sportsnet 360'],
  [/^SNE$/, 'Sportsnet East'],
  [/^SNO$/, 'Sportsnet Ontario'],
  [/^SNP$/, 'Sportsnet Pacific'],
  [/^SNW$/, 'Sportsnet West'],
  [/^TVAS$/, 'TVA Sports'],
  [/^TVAS2$/, 'TVA Sports 2'],
  [/^TVAS-D$/, 'TVA Sports Direct'],
  [/^RDSI$/, 'RDS Info'],
  [/^CITY$/, 'Citytv'],
  [/^Prime$/, 'Prime Video'],
  [/^NHLN$/, 'NHL Network'],
  [/^HULU$/, 'Hulu'],
  [/^(HBO )?MAX$/, 'HBO Max'],
  [/^ALT$/, 'Altitude'],
  [/^CHSN$/, 'Chicago Sports Network'],
  [/^CHSN\+$/, 'Chicago Sports Network+'],
  [/^BS(DET|MW|N|OH|SO|SUN|W|WI)X?$/, 'Bally Sports'],
  [/^FDSN[A-Z]*$/, 'FanDuel Sports Network'],
  [/^KHN$/, 'Kraken Hockey Network'],
  [/^KHN\/Prime$/, 'Kraken Hockey Network / Prime Video'],
  [/^MNMT$/, 'Monumental'],
  [/^MNMT2$/, 'Monumental 2'],
  [/^MSG-B$/, 'MSG Buffalo'],
  [/^MSGSN$/, 'MSG Sportsnet'],
  [/^MSGSN2$/, 'MSG Sportsnet 2'],
  [/^NBCSCA$/, 'NBC Sports California'],
  [/^NBCSP$/, 'NBC Sports Philadelphia'],
  [/^NBCSP\+$/, 'NBC Sports Philadelphia+'],
  [/^NESNplus$/, 'NESN+'],
  [/^SCRIPPS$/, 'Scripps Sports'],
  [/^SN-PIT$/, 'SportsNet Pittsburgh'],
  [/^SN-PIT\+$/, 'SportsNet Pittsburgh+'],
  [/^Utah16$/, 'Utah 16'],
  [/^CARNHL$/, 'Hurricanes local TV'],
  [/^CBJ(NHL|HN)$/, 'Blue Jackets local TV'],
  [/^MINNHL$/, 'Wild local TV'],
  [/^STLNHL$/, 'Blues local TV'],
];

/** The feed has no kind, and a plus sign does not imply a stream: CHSN+ is a TV channel. */
const STREAM_NAMES = new Set([
  'Blues App',
  'BN+',
  'Disney+',
  'ESPN+',
  'HBO Max',
  'Hulu',
  'Mammoth+',
  'Oilers+',
  'Prime Video',
  'Sportsnet+',
  'TVA Sports Direct',
  'Victory+',
  'Wild+',
]);

export function mapNhlBroadcasts(gameId: string, rows: NhlBroadcast[]): Broadcast[] {
  const broadcasts = rows
    .toSorted((first, second) => first.sequenceNumber - second.sequenceNumber)
    .flatMap(({ countryCode, network }): Broadcast[] => {
      const region = TV_REGIONS.find((tvRegion) => tvRegion === countryCode);
      if (!region) return [];
      const name = NETWORK_NAMES.find(([codePattern]) => codePattern.test(network))?.[1] ?? network;
      return [{ gameId, region, name, kind: STREAM_NAMES.has(name) ? 'stream' : 'tv' }];
    });
  return removeDuplicates(broadcasts, ({ region, name }) => `${region} ${name}`);
}
