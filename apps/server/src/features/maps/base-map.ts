import type { Box, MapView } from './map-view';

/** What lies under the pins. */
export interface BaseMap {
  view: MapView;
  attribution: string;
  /** SVG whose labels stay clear of `reservedBoxes`. */
  draw(reservedBoxes: Box[]): string;
}
