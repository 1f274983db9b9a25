import { COLORS } from '../typesetting/colors';
import type { Fix } from './fixes';
import { MAP_WIDTH, type Box, type MapView, type Point } from './map-view';

const PIN_PATH = 'M0 0C-5-14-21-26-21-43a21 21 0 0 1 42 0C21-26 5-14 0 0Z';
const MIN_PIN_DISTANCE = 20;

export interface Pin {
  x: number;
  y: number;
  accuracyRadius: number;
  isMocked: boolean;
}

/** Fixes that would overlap share one pin, which shows the worst accuracy among them. */
export function placePins(view: MapView, fixes: Fix[]): Pin[] {
  const pins: Pin[] = [];
  for (const { position, accuracyMeters, isMocked } of fixes) {
    const [x, y] = view.projection(position) as Point;
    const accuracyRadius = Math.min(accuracyMeters / view.metersPerPixel, MAP_WIDTH);
    const sharedPin = pins.find((pin) => Math.hypot(pin.x - x, pin.y - y) < MIN_PIN_DISTANCE);
    if (sharedPin) {
      sharedPin.accuracyRadius = Math.max(sharedPin.accuracyRadius, accuracyRadius);
      sharedPin.isMocked ||= isMocked;
    } else {
      pins.push({ x, y, accuracyRadius, isMocked });
    }
  }
  return pins.sort((first, second) => first.y - second.y);
}

export function getPinBox({ x, y }: Pin): Box {
  return { x: x - 26, y: y - 68, width: 52, height: 78 };
}

export function drawPins(pins: Pin[]): string {
  const circles = pins
    .map(({ x, y, accuracyRadius }) => `<circle cx="${x}" cy="${y}" r="${accuracyRadius}"/>`)
    .join('');
  const markers = pins.map(
    ({ x, y, isMocked }) => `<g transform="translate(${x} ${y})">
      <path d="${PIN_PATH}" fill="${isMocked ? COLORS.caution : COLORS.accent}" stroke="${COLORS.surface}" stroke-width="3"/>
      <circle cy="-43" r="8" fill="${COLORS.surface}"/>
    </g>`,
  );
  return `<g fill="${COLORS.accent}" opacity="0.16">${circles}</g>
    <g stroke="${COLORS.accent}" stroke-width="2">${circles}</g>${markers.join('')}`;
}
