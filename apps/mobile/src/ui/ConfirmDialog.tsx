import { spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ChamferedSurface } from './ChamferedSurface';
import { SlantButton } from './SlantButton';

interface Props {
  isVisible: boolean;
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  description,
  confirmLabel,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const messages = useMessages();
  const palette = usePalette();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
        <Pressable aria-hidden onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog}>
          <ChamferedSurface />
          <AppText role="heading" variant="value" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {description}
          </AppText>
          <SlantButton variant="danger" label={confirmLabel} onPress={onConfirm} />
          <SlantButton variant="neutral" label={messages.common.cancel} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: { width: '100%', maxWidth: 320, gap: spacing.md, padding: spacing.xl },
});
