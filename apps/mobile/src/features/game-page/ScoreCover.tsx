import { skew, spacing } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/useMessages';
import { usePalette } from '../../theme/ThemeProvider';
import { FixedWidthText } from '../../ui/FixedWidthText';
import { Icon } from '../../ui/Icon';
import { usePanelStyle } from '../../ui/Panel';

const HATCH_PITCH = 9;
const HATCH_OFFSETS = Array.from({ length: 14 }, (_, index) => (index - 2) * HATCH_PITCH);

/** The hatched plate in place of the score. Nothing is rendered beneath it. */
export function ScoreCover(): ReactNode {
  const messages = useMessages();
  const backgroundColor = usePalette().border;

  return (
    <>
      <View style={[usePanelStyle(), styles.plate]}>
        {HATCH_OFFSETS.map((left) => (
          <View key={left} style={[styles.hatchLine, { left, backgroundColor }]} />
        ))}
        <Icon name="eye-off-outline" color="text" size={26} />
      </View>
      <FixedWidthText variant="label" color="textSecondary">
        {messages.game.covered}
      </FixedWidthText>
    </>
  );
}

const styles = StyleSheet.create({
  plate: {
    width: 84,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.xs,
    marginBottom: 2,
    overflow: 'hidden',
    transform: [{ skewX: skew.button }],
  },
  hatchLine: {
    position: 'absolute',
    top: -10,
    bottom: -10,
    width: 1,
    transform: [{ rotate: '30deg' }],
  },
});
