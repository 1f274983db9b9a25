import type { CodePurpose } from '../../database/account-tables';
import type { Mail } from '../../ports/mailer';
import { CODE_LIFETIME_MINUTES } from './codes';

const TEXT_BY_PURPOSE: Record<CodePurpose, { subject: string; instruction: string }> = {
  sign_up: {
    subject: 'Confirm your e-mail address for Photo Proof',
    instruction: 'Enter this code in the Photo Proof app to finish creating your account:',
  },
  sign_in: {
    subject: 'Your Photo Proof sign-in code',
    instruction: 'Enter this code on the Photo Proof account page to sign in:',
  },
  password_reset: {
    subject: 'Reset your Photo Proof password',
    instruction: 'Enter this code in the Photo Proof app to choose a new password:',
  },
};

export function composeCodeMail(to: string, purpose: CodePurpose, code: string): Mail {
  const { subject, instruction } = TEXT_BY_PURPOSE[purpose];
  const paragraphs = [
    instruction,
    code,
    `It works once, within ${CODE_LIFETIME_MINUTES} minutes of your request. ` +
      'If you asked more than once, use the newest code. Never share it with anyone.',
    'If you did not ask for a code, you can ignore this message.',
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}

export function composeAccountExistsMail(to: string): Mail {
  const paragraphs = [
    'Someone tried to create a Photo Proof account with this address, but you already have one.',
    'If that was you, go back and sign in with your password or with Google. ' +
      'If you have forgotten your password, you can reset it from the sign-in screen.',
    'If it was not you, you can ignore this message. Your account has not changed.',
  ];
  return { to, subject: 'You already have a Photo Proof account', text: paragraphs.join('\n\n') };
}
