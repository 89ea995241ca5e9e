import { sizes, spacing } from '@freshice/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../i18n/useMessages';
import { FixedWidthText } from './FixedWidthText';
import { GlowRule } from './GlowRule';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function Header({ title, left, right }: Props): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.slot}>{left}</View>
        <FixedWidthText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </FixedWidthText>
        <View style={styles.slot}>{right}</View>
      </View>
      <GlowRule />
    </View>
  );
}

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      label={useMessages().common.back}
      onPress={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  slot: { width: sizes.minTouchTarget, alignItems: 'center' },
  title: { flex: 1 },
});
