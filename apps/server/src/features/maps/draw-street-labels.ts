import { COLORS } from '../typesetting/colors';
import { isBoxFree } from './draw-town-labels';
import { isInsideBox, MAP_FRAME, type Box, type Point } from './map-view';
import { outlineText, type LabelStyle, type OutlinedText } from './outline-text';
import type { StreetFeature } from './read-street-tiles';

const MAX_LABEL_COUNT = 16;
const ANCHOR_SPACING = 50;
const MIN_STRETCH_LENGTH = 100;
/** A stretch counts as straight while its length along the road is within this factor of its chord. */
const MAX_DETOUR_FACTOR = 1.002;
const STYLE: LabelStyle = { fontName: 'regular', size: 23, color: COLORS.text, hasHalo: true };

interface Anchor {
  name: string;
  point: Point;
  /** Radians, never upside down. */
  angle: number;
  /** The widest label that stays on the stretch. */
  maxWidth: number;
}

function getLength([fromX, fromY]: Point, [toX, toY]: Point): number {
  return Math.hypot(toX - fromX, toY - fromY);
}

function splitIntoStraightStretches(line: Point[]): [Point, Point][] {
  const stretches: [Point, Point][] = [[line[0]!, line[0]!]];
  let roadLength = 0;
  for (const point of line) {
    const stretch = stretches.at(-1)!;
    const segmentLength = getLength(stretch[1], point);
    roadLength += segmentLength;
    if (roadLength <= getLength(stretch[0], point) * MAX_DETOUR_FACTOR) {
      stretch[1] = point;
    } else {
      stretches.push([stretch[1], point]);
      roadLength = segmentLength;
    }
  }
  return stretches.filter(([from, to]) => getLength(from, to) >= MIN_STRETCH_LENGTH);
}

function listAnchors({ properties: { name }, parts }: StreetFeature): Anchor[] {
  if (typeof name !== 'string') return [];
  return parts.flatMap(splitIntoStraightStretches).flatMap(([from, to]) => {
    const length = getLength(from, to);
    const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
    const anchorCount = 2 * Math.floor(length / ANCHOR_SPACING / 2) + 1;
    return Array.from({ length: anchorCount }, (_, index): Anchor => {
      const fraction = (index + 0.5) / anchorCount;
      return {
        name,
        point: [from[0] + deltaX * fraction, from[1] + deltaY * fraction],
        angle: Math.atan(deltaY / deltaX),
        maxWidth: 2 * length * Math.min(fraction, 1 - fraction),
      };
    });
  });
}

/** Names each street once, starting with those closest to the centre. */
export function drawStreetLabels(
  assetsDirectory: string,
  roads: StreetFeature[],
  reservedBoxes: Box[],
): string {
  const center: Point = [MAP_FRAME.width / 2, MAP_FRAME.height / 2];
  const anchors = roads
    .flatMap(listAnchors)
    .filter((anchor) => isInsideBox(anchor.point, MAP_FRAME))
    .sort((first, second) => getLength(first.point, center) - getLength(second.point, center));

  const occupiedBoxes = [...reservedBoxes];
  const textsByName = new Map<string, OutlinedText>();
  const labelsByName = new Map<string, string>();
  for (const { name, point, angle, maxWidth } of anchors) {
    if (labelsByName.size === MAX_LABEL_COUNT) break;
    if (labelsByName.has(name)) continue;
    const text = textsByName.get(name) ?? outlineText(assetsDirectory, name, STYLE);
    textsByName.set(name, text);
    const width = text.width * Math.cos(angle) + STYLE.size;
    const height = text.width * Math.abs(Math.sin(angle)) + STYLE.size;
    const box = { x: point[0] - width / 2, y: point[1] - height / 2, width, height };
    if (text.width > maxWidth || !isBoxFree(box, occupiedBoxes)) continue;

    occupiedBoxes.push(box);
    const transform = `translate(${point.join(' ')}) rotate(${(angle * 180) / Math.PI})`;
    labelsByName.set(
      name,
      `<g transform="${transform}">${text.draw(-text.width / 2, STYLE.size * 0.35)}</g>`,
    );
  }
  return [...labelsByName.values()].join('');
}
