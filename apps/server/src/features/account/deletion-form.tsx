import type { VNode } from 'preact';
import * as z from 'zod';
import { Field, Form } from './form-controls';

const CONFIRMATION_WORD = 'DELETE';

export const deletionFormSchema = z.object({ confirmation: z.string() });

export function isDeletionConfirmed({ confirmation }: z.infer<typeof deletionFormSchema>): boolean {
  return confirmation.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;
}

export interface DeletionFormState {
  csrfToken: string;
  isConfirmationWrong: boolean;
}

export function DeletionForm({
  action,
  buttonLabel,
  csrfToken,
  isConfirmationWrong,
}: DeletionFormState & { action: string; buttonLabel: string }): VNode {
  return (
    <Form action={action} csrfToken={csrfToken}>
      <Field
        label={`Type the word ${CONFIRMATION_WORD} to confirm`}
        name="confirmation"
        autocomplete="off"
        autocapitalize="characters"
        required
        error={
          isConfirmationWrong ? `Nothing was deleted. Type ${CONFIRMATION_WORD} to go ahead.` : undefined
        }
      />
      <div class="actions">
        <button class="button danger">{buttonLabel}</button>
        <a class="button" href="/account">
          Back to account
        </a>
      </div>
    </Form>
  );
}
