import { COLORS } from '../typesetting/colors';
import { areBoxesOverlapping, isInsideBox, MAP_FRAME, type Box, type MapView, type Point } from './map-view';
import { outlineText, type LabelStyle } from './outline-text';
import type { Town } from './towns';

const MAX_LABEL_COUNT = 24;
const MAX_CANDIDATE_COUNT = 600;
const LABEL_MARGIN = 12;
/** The wider gaps clear a pin that stands on the town. */
const MAIN_LABEL_GAPS = [12, 22, 32, 44, 60];
const LABEL_GAPS = [12];

const MAIN_STYLE: LabelStyle = { fontName: 'semibold', size: 36, color: COLORS.text, hasHalo: true };
const CITY_STYLE: LabelStyle = { fontName: 'semibold', size: 26, color: COLORS.textMuted, hasHalo: true };
const TOWN_STYLE: LabelStyle = { fontName: 'regular', size: 25, color: COLORS.textMuted, hasHalo: true };
const MIN_CITY_POPULATION = 100_000;

export function isBoxFree(box: Box, occupiedBoxes: Box[]): boolean {
  return (
    isInsideBox([box.x - LABEL_MARGIN, box.y - LABEL_MARGIN], MAP_FRAME) &&
    isInsideBox([box.x + box.width + LABEL_MARGIN, box.y + box.height + LABEL_MARGIN], MAP_FRAME) &&
    !occupiedBoxes.some((occupiedBox) => areBoxesOverlapping(box, occupiedBox))
  );
}

/** Labels `mainTown` and then `towns` in order, skipping any whose label has no room. */
export function drawTownLabels(
  assetsDirectory: string,
  view: MapView,
  { mainTown, towns }: { mainTown: Town | undefined; towns: Town[] },
  reservedBoxes: Box[],
): string {
  const occupiedBoxes = [...reservedBoxes];
  const labels: string[] = [];
  const otherTowns = towns.filter((town) => town.name !== mainTown?.name).slice(0, MAX_CANDIDATE_COUNT);
  for (const town of mainTown ? [mainTown, ...otherTowns] : otherTowns) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const isMain = town === mainTown;
    const [x, y] = view.projection(town.position) as Point;
    if (!isMain && !isBoxFree({ x, y, width: 1, height: 1 }, occupiedBoxes)) continue;

    const style = isMain ? MAIN_STYLE : town.population >= MIN_CITY_POPULATION ? CITY_STYLE : TOWN_STYLE;
    const text = outlineText(assetsDirectory, town.name, style);
    const box = (isMain ? MAIN_LABEL_GAPS : LABEL_GAPS)
      .flatMap((gap) => [x + gap, x - gap - text.width])
      .map((left) => ({ x: left, y: y - style.size / 2, width: text.width, height: style.size }))
      .find((candidate) => isBoxFree(candidate, occupiedBoxes));
    if (!box) continue;

    occupiedBoxes.push({
      x: box.x - 3 * LABEL_MARGIN,
      y: box.y - LABEL_MARGIN,
      width: box.width + 6 * LABEL_MARGIN,
      height: box.height + 2 * LABEL_MARGIN,
    });
    const marker = `<rect x="${x - 4}" y="${y - 4}" width="8" height="8" fill="${style.color}"/>`;
    labels.push(marker + text.draw(box.x, y + style.size * 0.35));
  }
  return labels.join('');
}
