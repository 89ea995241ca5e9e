import { spacing } from '@freshice/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
}

/** An empty or error state. `children` are the buttons that lead out of it. */
export function StatusMessage({
  icon,
  title,
  description,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={44} color="muted" />
      <AppText role="heading" variant="value" isCentered>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="textSecondary" isCentered>
          {description}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  actions: { width: '100%', maxWidth: 300, gap: spacing.md, marginTop: spacing.sm },
});
