import { type ReactNode, useState } from 'react';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useMessages } from '../../i18n/useMessages';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { LinkRow } from '../../ui/LinkRow';
import { showToast } from '../../ui/toastStore';
import { useRevealActions } from '../reveal/useRevealActions';

export function ClearRevealedRow(): ReactNode {
  const { toastStore } = useAppRuntime();
  const { settings } = useMessages();
  const { coverAllGames } = useRevealActions();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function clearRevealedGames(): void {
    setIsDialogVisible(false);
    coverAllGames();
    showToast(toastStore, 'allGamesCovered');
  }

  return (
    <>
      <LinkRow title={settings.clearRevealed} onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={settings.clearRevealedTitle}
        description={settings.clearRevealedDescription}
        confirmLabel={settings.clearRevealedConfirm}
        onConfirm={clearRevealedGames}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
