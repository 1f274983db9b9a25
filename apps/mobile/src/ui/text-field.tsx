import { countCodePoints, createTextSchema } from '@photo-proof/protocol/signing';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { CORNER_RADIUS, createStylesHook, INPUT_STYLE, useColors } from './theme';

export interface TextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text gets an error; `maxLength` would cut it, even inside an emoji. */
  characterLimit?: number;
  /** Returns the error message for an invalid value. */
  validate?: (value: string) => string | undefined;
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  characterLimit,
  validate,
  trailing,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (text: string) => validateLength(text, characterLimit) ?? validate?.(text) },
  });
  const supportingText = error?.message ?? hint;
  const characterCount = countCodePoints(value);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text aria-hidden variant="label" color="textMuted" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text
            aria-label={`${characterCount} of ${characterLimit} characters`}
            variant="label"
            color={characterCount > characterLimit ? 'fail' : 'textMuted'}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputProps.style]}
        />
        {trailing}
      </View>
      {supportingText !== undefined && (
        <Text accessibilityLiveRegion="polite" variant="secondary" color={error ? 'fail' : 'textMuted'}>
          {supportingText}
        </Text>
      )}
    </View>
  );
}

function validateLength(text: string, characterLimit: number | undefined): string | undefined {
  if (characterLimit === undefined || createTextSchema(characterLimit).safeParse(text).success) return;
  return `Use at most ${characterLimit} characters.`;
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 4 },
  labels: { flexDirection: 'row', gap: 8 },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.ruleStrong,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.fail },
  input: { ...INPUT_STYLE, color: colors.text },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
}));
