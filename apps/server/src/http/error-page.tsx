import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '@photo-proof/api';
import type { Page } from './send-page';

interface ErrorText {
  title: string;
  advice: string;
}

const BUSY_TEXT = {
  title: 'Too many requests right now',
  advice: 'Wait a minute, then load this page again.',
};
const SERVER_ERROR_TEXT = {
  title: 'Something went wrong on our side',
  advice: 'Load this page again in a moment.',
};
const CLIENT_ERROR_TEXT = {
  title: 'There is nothing at this address',
  advice: 'Check that the whole link was copied.',
};

const TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, ErrorText>> = {
  link_not_found: {
    title: 'This pack is no longer available',
    advice:
      'The link may have expired, been withdrawn by its owner, or been copied only in part. Ask the sender for ' +
      'a new one. If you downloaded the pack earlier, you can still check that copy.',
  },
  pack_not_found: { title: 'This pack is no longer available', advice: 'It has expired or was deleted.' },
  url_expired: { title: 'This download link has expired', advice: 'Go back and start the download again.' },
  rate_limited: BUSY_TEXT,
  service_unavailable: BUSY_TEXT,
};

export function createErrorPage(code: ErrorCode): Page {
  const defaultText = HTTP_STATUS_BY_ERROR_CODE[code] < 500 ? CLIENT_ERROR_TEXT : SERVER_ERROR_TEXT;
  const { title, advice } = TEXT_BY_ERROR_CODE[code] ?? defaultText;
  return { title, content: <p>{advice}</p> };
}
