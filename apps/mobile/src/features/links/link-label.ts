import { MAX_NAME_LENGTH } from '@photo-proof/api';
import { cleanText } from '../../text/clean-text';

export const LINK_LABEL_FIELD = {
  label: 'Label (optional)',
  placeholder: 'Tenant, insurer, lawyer',
  hint: 'Who the link is for. Only you see this.',
  characterLimit: MAX_NAME_LENGTH,
};

export function cleanLinkLabel(label: string): string | null {
  return cleanText(label, MAX_NAME_LENGTH);
}
