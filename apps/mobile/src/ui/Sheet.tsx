import { spacing } from '@freshice/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../i18n/useMessages';
import { usePalette } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  image: ReactNode;
  overline: string;
  title: string;
  edgeColor: string;
}

/** The content of a bottom sheet. The navigator sizes the sheet to it, so it must not use `flex`. */
export function Sheet({
  image,
  overline,
  title,
  edgeColor,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const messages = useMessages();
  const navigation = useNavigation();
  const palette = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;

  return (
    <View
      style={[
        styles.sheet,
        { paddingBottom, backgroundColor: palette.surface, borderTopColor: edgeColor },
      ]}
    >
      <View style={[styles.dragHandle, { backgroundColor: palette.muted }]} />
      <View style={styles.header}>
        {image}
        <View style={styles.titles}>
          <AppText variant="label" color="textSecondary" style={styles.overline}>
            {overline}
          </AppText>
          <AppText role="heading" variant="heading" isSlanted>
            {title}
          </AppText>
        </View>
      </View>
      {children}
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          label={messages.common.close}
          onPress={() => navigation.goBack()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.lg,
    borderTopWidth: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  dragHandle: { alignSelf: 'center', width: 36, height: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  overline: { marginRight: spacing.xl },
  closeButton: { position: 'absolute', top: 0, right: 0 },
});
