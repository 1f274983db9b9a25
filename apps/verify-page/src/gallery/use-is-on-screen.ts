import type { RefObject } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';

/** True from shortly before the element scrolls into view. Null until the first layout. */
export function useIsOnScreen(ref: RefObject<Element | null>): boolean | null {
  const [isOnScreen, setIsOnScreen] = useState<boolean | null>(null);
  useLayoutEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsOnScreen(entries.at(-1)?.isIntersecting ?? false),
      {
        rootMargin: '200px',
      },
    );
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return isOnScreen;
}
