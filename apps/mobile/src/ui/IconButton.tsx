import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isFramed?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isFramed, isDisabled }: Props): ReactNode {
  const palette = usePalette();
  const frameStyle = {
    borderWidth: 1,
    borderColor: isDisabled ? palette.border : palette.accent,
    backgroundColor: palette.surfaceAccent,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isFramed && frameStyle]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'muted' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
