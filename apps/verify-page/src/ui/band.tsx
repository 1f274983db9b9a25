import type { ComponentChildren, JSX } from 'preact';
import { useEffect } from 'preact/hooks';

interface BandProps {
  overline: string;
  title: string;
  navigation?: ComponentChildren;
  children?: ComponentChildren;
}

export function Band({ overline, title, navigation, children }: BandProps): JSX.Element {
  useEffect(() => {
    document.title = `${title} · Photo Proof`;
  }, [title]);
  return (
    <header class="band">
      <nav aria-label="Site">
        <span class="brand">Photo Proof</span>
        {navigation}
      </nav>
      <p class="label">{overline}</p>
      <h1 dir="auto">{title}</h1>
      {children}
    </header>
  );
}
