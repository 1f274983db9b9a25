import Panzoom, { type PanzoomObject } from '@panzoom/panzoom';
import { ZoomIn, ZoomOut } from 'lucide-preact';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useRef } from 'preact/hooks';
import { IconButton } from './icon-button';

const MAX_SCALE = 12;
const DOUBLE_CLICK_SCALE = 3;
const MIN_SWIPE_PIXELS = 60;
const PAN_PIXELS = 80;
const PAN_DIRECTIONS: Record<string, [x: number, y: number]> = {
  ArrowLeft: [1, 0],
  ArrowRight: [-1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

interface ZoomAreaProps {
  /** `offset` is 1 for a swipe to the left and -1 for one to the right. */
  onSwipe: (offset: number) => void;
  children: ComponentChildren;
}

export function ZoomArea({ onSwipe, children }: ZoomAreaProps): JSX.Element {
  const contentRef = useRef<HTMLDivElement>(null);
  const panzoomRef = useRef<PanzoomObject>(null);
  const swipeStartRef = useRef<number | null>(null);

  useEffect(() => {
    const content = contentRef.current;
    if (!content) return;
    const panzoom = Panzoom(content, {
      minScale: 1,
      maxScale: MAX_SCALE,
      step: 0.6,
      duration: 0,
      contain: 'outside',
      cursor: 'grab',
    });
    const controller = new AbortController();
    const options = { signal: controller.signal };
    content.addEventListener('wheel', panzoom.zoomWithWheel, options);
    content.addEventListener('dblclick', (event) => toggleZoom(panzoom, event), options);
    document.addEventListener('keydown', (event) => handleKeyDown(panzoom, event), options);
    panzoomRef.current = panzoom;
    return () => {
      controller.abort();
      panzoom.destroy();
    };
  }, []);

  function startSwipe({ isPrimary, clientX }: PointerEvent): void {
    swipeStartRef.current = isPrimary && panzoomRef.current && !isZoomed(panzoomRef.current) ? clientX : null;
  }

  function endSwipe({ clientX }: PointerEvent): void {
    const distance = (swipeStartRef.current ?? clientX) - clientX;
    swipeStartRef.current = null;
    if (Math.abs(distance) >= MIN_SWIPE_PIXELS) onSwipe(Math.sign(distance));
  }

  return (
    <>
      <div class="zoom-content" ref={contentRef} onPointerDown={startSwipe} onPointerUp={endSwipe}>
        {children}
      </div>
      <div class="zoom-buttons">
        <IconButton Icon={ZoomOut} label="Zoom out" onClick={() => panzoomRef.current?.zoomOut()} />
        <IconButton Icon={ZoomIn} label="Zoom in" onClick={() => panzoomRef.current?.zoomIn()} />
      </div>
    </>
  );
}

/** Zooming in and out again leaves a rounding error in the scale. */
function isZoomed(panzoom: PanzoomObject): boolean {
  return panzoom.getScale() > 1.01;
}

function toggleZoom(panzoom: PanzoomObject, event: MouseEvent): void {
  if (isZoomed(panzoom)) panzoom.zoom(1);
  else panzoom.zoomToPoint(DOUBLE_CLICK_SCALE, event);
}

function handleKeyDown(panzoom: PanzoomObject, event: KeyboardEvent): void {
  if (event.ctrlKey || event.metaKey) return;
  const direction = PAN_DIRECTIONS[event.key];
  const distance = PAN_PIXELS / panzoom.getScale();
  if (event.key === '+' || event.key === '=') panzoom.zoomIn();
  else if (event.key === '-') panzoom.zoomOut();
  else if (event.key === '0') panzoom.zoom(1);
  else if (direction && isZoomed(panzoom))
    panzoom.pan(direction[0] * distance, direction[1] * distance, { relative: true });
  else return;
  event.preventDefault();
}
