import type { JSX } from 'preact';
import { listChosenFiles, type LocalFile } from '../sources/local-files';

interface FileButtonProps {
  label: string;
  isPrimary?: boolean;
  inputAttributes?: { accept?: string; webkitdirectory?: boolean };
  onFiles: (files: LocalFile[]) => void;
}

export function FileButton({ label, isPrimary, inputAttributes, onFiles }: FileButtonProps): JSX.Element {
  function handleChange(input: HTMLInputElement): void {
    if (input.files?.length) onFiles(listChosenFiles(input.files));
    // Otherwise choosing the same file again fires no event.
    input.value = '';
  }

  return (
    <label class={isPrimary ? 'button primary' : 'button'}>
      {label}
      <input
        type="file"
        class="visually-hidden"
        {...inputAttributes}
        onChange={(event) => handleChange(event.currentTarget)}
      />
    </label>
  );
}
