import { COLORS } from '../typesetting/colors';
import type { BaseMap } from './base-map';
import type { Fix } from './fixes';
import { formatDistance } from './format-distance';
import { MAP_FRAME, MAP_HEIGHT, MAP_WIDTH, type Box } from './map-view';
import { outlineText, type LabelStyle } from './outline-text';

const TOP = MAP_FRAME.height;
const PADDING = 22;
const ACCURACY_CELL_X = 690;
const SCALE_CELL_X = 900;
const MAX_SCALE_BAR_WIDTH = MAP_WIDTH - SCALE_CELL_X - 2 * PADDING;
const LABEL_STYLE: LabelStyle = { fontName: 'mono', size: 21, color: COLORS.textMuted };
const VALUE_STYLE: LabelStyle = { fontName: 'semibold', size: 32, color: COLORS.text };

export const ATTRIBUTION_BOX: Box = { x: 0, y: TOP - 34, width: MAP_WIDTH, height: 34 };

export interface LegendCell {
  label: string;
  value: string;
}

/** The longest distance of 1, 2 or 5 times a power of ten that fits in the scale's cell. */
function getScaleBar(metersPerPixel: number): { meters: number; width: number } {
  const maxMeters = MAX_SCALE_BAR_WIDTH * metersPerPixel;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxMeters)!;
  return { meters, width: meters / metersPerPixel };
}

function describeAccuracy(fixes: Fix[]): LegendCell {
  if (fixes.some((fix) => fix.isMocked)) return { label: 'POSITION', value: 'Simulated' };
  const accuracyMeters = Math.max(...fixes.map((fix) => fix.accuracyMeters));
  return { label: 'ACCURACY', value: accuracyMeters > 0 ? `± ${formatDistance(accuracyMeters)}` : 'Unknown' };
}

function drawCell(
  assetsDirectory: string,
  left: number,
  right: number,
  { label, value }: LegendCell,
): string {
  const maxWidth = right - left - 2 * PADDING;
  return (
    outlineText(assetsDirectory, label, { ...LABEL_STYLE, maxWidth }).draw(left + PADDING, TOP + 37) +
    outlineText(assetsDirectory, value, { ...VALUE_STYLE, maxWidth }).draw(left + PADDING, TOP + 79)
  );
}

function drawScale(assetsDirectory: string, metersPerPixel: number): string {
  const { meters, width } = getScaleBar(metersPerPixel);
  const bar = `x="${SCALE_CELL_X + PADDING}" y="${TOP + 62}" height="14"`;
  return `${drawCell(assetsDirectory, SCALE_CELL_X, MAP_WIDTH, { label: `SCALE ${formatDistance(meters)}`, value: '' })}
    <rect ${bar} width="${width / 2}" fill="${COLORS.band}"/>
    <rect ${bar} width="${width}" stroke="${COLORS.band}" stroke-width="2"/>`;
}

/** The title block under the map, and the credits above it. */
export function drawLegend(
  assetsDirectory: string,
  { view, attribution }: BaseMap,
  fixes: Fix[],
  place: LegendCell,
): string {
  const credits = outlineText(assetsDirectory, `${attribution} · GeoNames (CC BY 4.0)`, {
    fontName: 'regular',
    size: 18,
    color: COLORS.textMuted,
    hasHalo: true,
    maxWidth: MAP_WIDTH - 2 * PADDING,
  });
  return `${credits.draw(MAP_WIDTH - PADDING - credits.width, TOP - 12)}
    <rect y="${TOP}" width="${MAP_WIDTH}" height="${MAP_HEIGHT - TOP}" fill="${COLORS.surface}"/>
    <path d="M0 ${TOP}H${MAP_WIDTH}M${ACCURACY_CELL_X} ${TOP}V${MAP_HEIGHT}M${SCALE_CELL_X} ${TOP}V${MAP_HEIGHT}"
      stroke="${COLORS.rule}" stroke-width="2"/>
    ${drawCell(assetsDirectory, 0, ACCURACY_CELL_X, place)}
    ${drawCell(assetsDirectory, ACCURACY_CELL_X, SCALE_CELL_X, describeAccuracy(fixes))}
    ${drawScale(assetsDirectory, view.metersPerPixel)}`;
}
