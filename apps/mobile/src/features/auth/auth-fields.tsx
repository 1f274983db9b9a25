import {
  codeSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@photo-proof/api';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/icon-button';
import { TextField, type TextFieldProps } from '../../ui/text-field';
import { FONT_FAMILIES } from '../../ui/theme';

type AuthFieldProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'> & { label?: string };

export function EmailField<Values extends FieldValues>(props: AuthFieldProps<Values>): ReactNode {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      validate={validateEmail}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: AuthFieldProps<Values> & { isNew?: boolean }): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label="Password"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      validate={validatePassword}
      trailing={
        <IconButton
          icon={isShown ? 'hide' : 'show'}
          label={isShown ? 'Hide password' : 'Show password'}
          color="textMuted"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: AuthFieldProps<Values>): ReactNode {
  return (
    <TextField
      label="6-digit code"
      inputMode="numeric"
      autoComplete="one-time-code"
      validate={validateCode}
      style={styles.code}
      {...props}
    />
  );
}

function validateEmail(email: string): string | undefined {
  return emailSchema.safeParse(email).success ? undefined : 'Enter an e-mail address, like name@example.com.';
}

function validatePassword(password: string): string | undefined {
  if (newPasswordSchema.safeParse(password).success) return;
  return password.length > MAX_PASSWORD_LENGTH
    ? `A password has at most ${MAX_PASSWORD_LENGTH} characters.`
    : `A password has at least ${MIN_PASSWORD_LENGTH} characters.`;
}

function validateCode(code: string): string | undefined {
  return codeSchema.safeParse(code).success ? undefined : 'Enter the 6 digits from the e-mail.';
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.mono, fontSize: 20, letterSpacing: 6 },
});
