import type { ReactNode } from 'react';
import { usePalette } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { panelStyles } from './Panel';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ title, hint, isSelected, onPress }: Props): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={title}
      accessibilityHint={hint}
      aria-checked={isSelected}
      onPress={onPress}
      style={[panelStyles.row, isSelected && { backgroundColor: palette.surfaceAccent }]}
    >
      <RowText title={title} hint={hint} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'muted'}
        size={22}
      />
    </Touchable>
  );
}
