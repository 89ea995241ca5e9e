import type { GameDayResponse, LeagueId } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/useMessages';
import { useDateFormatter } from '../../time/useDateFormatter';
import { SlantButton } from '../../ui/SlantButton';
import { StatusMessage } from '../../ui/StatusMessage';
import { useNearestGameDays } from './useNearestGameDays';

interface Props {
  leagueId: LeagueId;
  day: string;
  responses: GameDayResponse[];
  onSelectDay: (day: string) => void;
}

export function EmptyDay({ leagueId, day, responses, onSelectDay }: Props): ReactNode {
  const messages = useMessages();
  const { formatDay } = useDateFormatter();
  const { previousDay, nextDay } = useNearestGameDays(leagueId, day, responses);

  return (
    <StatusMessage icon="calendar-blank-outline" title={messages.games.empty}>
      {previousDay !== undefined && (
        <SlantButton
          icon="arrow-left"
          label={messages.games.previousGameDay}
          caption={formatDay(previousDay, 'short')}
          onPress={() => onSelectDay(previousDay)}
        />
      )}
      {nextDay !== undefined && (
        <SlantButton
          icon="arrow-right"
          label={messages.games.nextGameDay}
          caption={formatDay(nextDay, 'short')}
          onPress={() => onSelectDay(nextDay)}
        />
      )}
    </StatusMessage>
  );
}
