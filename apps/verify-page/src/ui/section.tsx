import { createContext, type ComponentChildren, type JSX } from 'preact';
import { useContext } from 'preact/hooks';

/** The sections of a pack are one level deeper in a collection. */
export const HeadingTagContext = createContext<'h2' | 'h3'>('h2');

interface SectionProps {
  title: string;
  id?: string;
  /** Shown at the end of the heading's line. */
  aside?: ComponentChildren;
  children: ComponentChildren;
}

export function Section({ title, id, aside, children }: SectionProps): JSX.Element {
  const Heading = useContext(HeadingTagContext);
  return (
    <section class="stack" id={id}>
      <div class="section-heading">
        <Heading>{title}</Heading>
        {aside}
      </div>
      {children}
    </section>
  );
}
