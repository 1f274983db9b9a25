import { MAX_SEARCH_LENGTH } from '@photo-proof/api';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from './icon-button';
import { CORNER_RADIUS, createStylesHook, INPUT_STYLE, MAX_FIXED_FONT_SCALE, useColors } from './theme';

interface SearchFieldProps {
  /** Read by TalkBack. */
  label: string;
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, placeholder, query, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        placeholder={placeholder}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="cross" label="Clear text" color="textMuted" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.ruleStrong,
    backgroundColor: colors.surface,
  },
  input: { ...INPUT_STYLE, color: colors.text },
}));
