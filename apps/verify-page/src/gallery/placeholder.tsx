import { ImageOff } from 'lucide-preact';
import type { JSX } from 'preact';

export function Placeholder({ text }: { text: string }): JSX.Element {
  return (
    <span class="placeholder">
      <ImageOff strokeWidth={1.5} />
      {text}
    </span>
  );
}
