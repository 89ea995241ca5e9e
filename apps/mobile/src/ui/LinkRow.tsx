import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { panelStyles } from './Panel';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  value?: string;
  onPress: () => void;
}

export function LinkRow({ title, value, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label={value ? `${title}, ${value}` : title}
      onPress={onPress}
      style={panelStyles.row}
    >
      <AppText variant="rowTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.value}>
        {value}
      </AppText>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  value: { flex: 1, textAlign: 'right' },
});
