import { ChevronDown } from 'lucide-preact';
import type { ComponentChildren, JSX } from 'preact';
import { useState } from 'preact/hooks';

interface DisclosureProps {
  title: string;
  children: ComponentChildren;
}

/** Renders its content only while it is open: a collection has thousands of checks. */
export function Disclosure({ title, children }: DisclosureProps): JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details class="disclosure" onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>
        {title}
        <ChevronDown size={20} />
      </summary>
      {isOpen && children}
    </details>
  );
}
