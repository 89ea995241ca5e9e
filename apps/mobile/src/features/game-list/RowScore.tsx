import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { FinalScore } from '../matchup/FinalScore';
import type { Matchup } from '../matchup/matchup';
import { Separator } from '../matchup/Separator';
import type { ResultState } from '../reveal/useGameResult';

interface Props {
  resultState: ResultState;
  matchup: Matchup;
  startTime: string;
}

/** The centre of a revealed row. */
export function RowScore({ resultState, matchup, startTime }: Props): ReactNode {
  const { endTypes } = useMessages();
  const endType = resultState.result?.game.endType ?? 'regulation';

  return (
    <>
      <FinalScore resultState={resultState} matchup={matchup} variant="score" />
      <AppText variant="badge" color="textSecondary" isCentered>
        {endType === 'regulation' ? startTime : `${endTypes[endType].short} · ${startTime}`}
      </AppText>
      {matchup.separator === '@' && <Separator matchup={matchup} />}
    </>
  );
}
