import type { Page } from '../../http/send-page';
import { CODE_LIFETIME_MINUTES } from '../auth/codes';
import { Field, Form } from './form-controls';

export interface SignInState {
  csrfToken: string;
  email: string;
  emailError?: string;
  /** About the password or the code. */
  secretError?: string;
}

export function createSignInPage({ csrfToken, email, emailError, secretError }: SignInState): Page {
  return {
    title: 'Sign in',
    subtitle: 'Manage your plan, download your packs, or delete your account.',
    content: (
      <Form action="/account/sign-in" csrfToken={csrfToken}>
        <Field
          label="E-mail"
          name="email"
          type="email"
          autocomplete="username"
          required
          value={email}
          error={emailError}
        />
        <Field
          label="Password"
          name="password"
          type="password"
          autocomplete="current-password"
          required
          error={secretError}
        />
        <button class="button primary">Sign in</button>
        <p class="muted">
          Signed up with Google, or forgot your password? Enter your e-mail and sign in with a code.
        </p>
        <button class="button" formaction="/account/code-request" formnovalidate>
          Send me a code
        </button>
      </Form>
    ),
  };
}

export function createCodePage({ csrfToken, email, secretError }: SignInState): Page {
  return {
    title: 'Enter your code',
    subtitle: `If ${email} has an account, we have sent it a 6-digit code. The code works for ${CODE_LIFETIME_MINUTES} minutes.`,
    content: (
      <Form action="/account/code" csrfToken={csrfToken} hiddenValues={{ email }}>
        <Field
          label="Code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          autofocus
          error={secretError}
        />
        <button class="button primary">Sign in</button>
        <button class="button" formaction="/account/code-request" formnovalidate>
          Send a new code
        </button>
        <a class="button" href="/account">
          Use another address
        </a>
      </Form>
    ),
  };
}
