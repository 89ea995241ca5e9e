import { sizes, spacing, typeScale } from '@freshice/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useMessages } from '../i18n/useMessages';
import { usePalette, useThemeName } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactNode {
  const messages = useMessages();
  const palette = usePalette();

  return (
    <View style={[styles.field, { borderColor: palette.accent, backgroundColor: palette.surface }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textSecondary}
        keyboardAppearance={useThemeName()}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label={messages.settings.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.rowHeight,
    paddingHorizontal: spacing.sm,
    fontSize: typeScale.lead.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
