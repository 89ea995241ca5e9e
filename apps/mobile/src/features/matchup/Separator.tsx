import type { ReactNode } from 'react';
import { AppText } from '../../ui/AppText';
import type { Matchup } from './matchup';

/** Uses the system font, because Oxanium's squared "@" is hard to recognise. */
export function Separator({ matchup }: { matchup: Matchup }): ReactNode {
  return <AppText color="textSecondary">{matchup.separator}</AppText>;
}
