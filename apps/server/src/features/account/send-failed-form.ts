import { HTTP_STATUS_BY_ERROR_CODE } from '@photo-proof/api';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../../http/api-error';
import { sendPage, type Page } from '../../http/send-page';
import { generateCsrfToken } from './require-csrf-token';
import type { SignInState } from './sign-in-pages';

const WRONG_PASSWORD_TEXT = 'The e-mail or password is not right.';

function describeFailure(error: unknown): Pick<SignInState, 'emailError' | 'secretError'> | undefined {
  if (error instanceof z.ZodError) {
    const field = error.issues[0]?.path[0];
    if (field === 'email') return { emailError: 'Enter your e-mail address, such as name@example.com.' };
    return { secretError: field === 'code' ? 'Enter the 6 digits from the e-mail.' : WRONG_PASSWORD_TEXT };
  }
  if (!(error instanceof ApiError)) return undefined;
  switch (error.code) {
    case 'invalid_credentials':
      return { secretError: WRONG_PASSWORD_TEXT };
    case 'invalid_code':
      return { secretError: 'That code is wrong or has expired. Use the newest one, or send a new code.' };
    case 'rate_limited': {
      const delay = formatDistanceStrict(0, Number(error.headers['retry-after']) * 1000, {
        roundingMethod: 'ceil',
      });
      return { secretError: `Too many attempts. Try again in ${delay}.` };
    }
    default:
      return undefined;
  }
}

/** Shows the form again with the cause of the failure. Rethrows an error that the user cannot correct. */
export function sendFailedForm(
  reply: FastifyReply,
  createPage: (state: SignInState) => Page,
  email: string,
  error: unknown,
): FastifyReply {
  const failure = describeFailure(error);
  if (!failure) throw error;
  if (error instanceof ApiError) reply.code(HTTP_STATUS_BY_ERROR_CODE[error.code]).headers(error.headers);
  else reply.code(400);
  return sendPage(reply, createPage({ csrfToken: generateCsrfToken(reply), email, ...failure }));
}
