import { spacing } from '@freshice/design-tokens';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { GameRef } from '../../api/apiClient';
import { useAppRuntime } from '../../bootstrap/appRuntime';
import { useMessages } from '../../i18n/useMessages';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { showToast } from '../../ui/toastStore';
import { Touchable } from '../../ui/Touchable';
import { useGameLinkUrl } from './useGameLinkUrl';

export function CopyLinkButton({ game }: { game: GameRef }): ReactNode {
  const { toastStore } = useAppRuntime();
  const label = useMessages().sharing.copyLink;
  const url = useGameLinkUrl(game);

  async function copyLink(): Promise<void> {
    const isCopied = await setStringAsync(url).catch(() => false);
    showToast(toastStore, isCopied ? 'linkCopied' : 'shareFailed');
  }

  return (
    <Touchable aria-label={label} onPress={() => void copyLink()} style={styles.button}>
      <Icon name="link-variant" size={18} />
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
