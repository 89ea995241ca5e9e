import type { CoveredGameResponse } from '@freshice/api-contract';
import type { ReactNode } from 'react';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useMessages } from '../../i18n/useMessages';
import { useDateFormatter } from '../../time/useDateFormatter';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toastStore';
import { useMatchup } from '../matchup/matchup';
import { useGameLinkUrl } from './useGameLinkUrl';

export function ShareButton({ game, teams }: CoveredGameResponse): ReactNode {
  const { services, toastStore } = useAppRuntime();
  const { sharing } = useMessages();
  const { home, away } = useMatchup(game, teams);
  const url = useGameLinkUrl(game);
  // The league's date matches the link preview, whatever the recipient's time zone.
  const date = useDateFormatter().formatDay(game.gameDay, 'dayAndMonth');

  function shareGame(): void {
    services
      .shareMessage(`${sharing.message(away.name, home.name, date)}\n${url}`)
      .catch(() => showToast(toastStore, 'shareFailed'));
  }

  return <IconButton icon="share-variant" label={sharing.share} onPress={shareGame} />;
}
