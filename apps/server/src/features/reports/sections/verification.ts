import { isDeepStrictEqual } from 'node:util';
import type { LayerReport } from '@photo-proof/protocol';
import {
  describeLayer,
  describeTrustBasis,
  LAYER_STATUS_TITLES,
  LAYER_TEXT,
} from '@photo-proof/protocol/presentation';
import { listIdentifiers } from '../describe-share';
import { placeBlocks, stackBlocks, type Block } from '../layout/blocks';
import { createLabel, createRow, type Cell } from '../layout/cells';
import { appendRows, type Sheet } from '../layout/sheet';
import { createStatus, TONES } from '../layout/status';
import { createText, joinLines, TEXT_STYLES } from '../layout/text';
import type { CheckedPack } from '../verify-share';

const STATUS_WIDTH = 66;

function appendTable(sheet: Sheet, heading: string, [firstRow, ...otherRows]: Block[]): void {
  const title = placeBlocks([createText(sheet, heading, TEXT_STYLES.heading, sheet.width), 0, 2]);
  appendRows(sheet, [stackBlocks([title, firstRow], 5), ...otherRows]);
}

function createLayerRow(sheet: Sheet, layerReport: LayerReport): Block {
  const { layer, status } = layerReport;
  const { title, vouchedBy } = LAYER_TEXT[layer];
  return createRow(sheet, [
    {
      width: sheet.width / 3 - 44,
      createContent: (width) => createText(sheet, title, TEXT_STYLES.strong, width),
    },
    {
      createContent: (width) =>
        stackBlocks(
          [
            createText(sheet, describeLayer(layerReport).join('\n'), TEXT_STYLES.small, width),
            createText(sheet, `Who vouches: ${vouchedBy}`, TEXT_STYLES.muted, width),
          ],
          1,
        ),
    },
    {
      width: STATUS_WIDTH,
      background: TONES[status].background,
      createContent: (width) => createStatus(sheet, status, LAYER_STATUS_TITLES[status], width),
    },
  ]);
}

function createStatementCell(sheet: Sheet, label: string, statements: string[]): Cell {
  return {
    createContent: (width) =>
      stackBlocks(
        [
          createLabel(sheet, label, width),
          ...(statements.length > 0 ? statements : ['Nothing.']).map((statement) =>
            createText(sheet, statement, TEXT_STYLES.small, width),
          ),
        ],
        4,
      ),
  };
}

export function appendLayers(sheet: Sheet, { report }: CheckedPack): void {
  appendTable(
    sheet,
    'The five layers',
    report.layers.map((layer) => createLayerRow(sheet, layer)),
  );
}

/** One table for each group of packs about which the same can be said. */
export function appendTrustBases(sheet: Sheet, packs: CheckedPack[]): void {
  const bases = packs.map(describeTrustBasis);
  for (const [index, basis] of bases.entries()) {
    const packNumbers = bases.flatMap((other, otherIndex) =>
      isDeepStrictEqual(other, basis) ? [otherIndex + 1] : [],
    );
    if (packNumbers[0] !== index + 1) continue;
    const scope =
      packNumbers.length === packs.length
        ? ''
        : `: ${packNumbers.length === 1 ? 'pack' : 'packs'} ${packNumbers.join(', ')}`;
    appendTable(sheet, `What this does and does not prove${scope}`, [
      createRow(sheet, [
        createStatementCell(sheet, 'Anyone can confirm', basis.proved),
        createStatementCell(sheet, 'Rests on Photo Proof’s word', basis.serverAsserted),
        createStatementCell(sheet, 'No layer proves', basis.notProved),
      ]),
    ]);
  }
}

export function appendIdentifiers(sheet: Sheet, { pack }: CheckedPack): void {
  const valueLeft = sheet.width / 3;
  const createContent = (width: number): Block =>
    stackBlocks(
      listIdentifiers(pack).map(([label, value]) =>
        placeBlocks(
          [createLabel(sheet, label, valueLeft), 0, 1],
          [createText(sheet, joinLines(value), TEXT_STYLES.code, width - valueLeft), valueLeft],
        ),
      ),
      3,
    );
  appendTable(sheet, 'Identifiers', [createRow(sheet, [{ createContent }])]);
}
