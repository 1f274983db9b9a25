import { formatDate } from '@photo-proof/protocol/presentation';
import QRCode from 'qrcode';
import { MAP_HEIGHT, MAP_WIDTH } from '../../maps/map-view';
import { COLORS } from '../../typesetting/colors';
import { stackBlocks, type Block } from '../layout/blocks';
import { createFact, createLabel, createRow } from '../layout/cells';
import { appendBlock, type Sheet } from '../layout/sheet';
import { createText, TEXT_STYLES } from '../layout/text';
import type { Report } from '../report';

const QR_CODE_SIZE = 92;
const PADDING = 12;

async function createQrCode({ document }: Sheet, url: string): Promise<Block> {
  // The cell's padding is the quiet zone.
  const png = await QRCode.toBuffer(url, { margin: 0, scale: 10, color: { dark: COLORS.text } });
  return { height: QR_CODE_SIZE, draw: (x, y) => void document.image(png, x, y, { width: QR_CODE_SIZE }) };
}

function createLinkContent({ sheet, share }: Report, url: string, qrCode: Block, width: number): Block {
  const availableUntil = new Date(Math.min(...share.packs.map((pack) => pack.availableUntil.getTime())));
  const instruction = share.verifyUrl
    ? `Online until ${formatDate(availableUntil.toISOString())}, unless the owner withdraws it.`
    : 'There is no public link. Ask the owner for the zip, and drop it on this page.';
  const content = stackBlocks(
    [
      createLabel(sheet, 'Check the originals yourself', width),
      qrCode,
      stackBlocks(
        [
          createText(sheet, url, { ...TEXT_STYLES.code, color: COLORS.accent }, width),
          createText(sheet, instruction, TEXT_STYLES.muted, width),
        ],
        4,
      ),
    ],
    11,
  );
  return {
    height: content.height,
    draw(x, y) {
      content.draw(x, y);
      sheet.document.link(x, y, width, content.height, url);
    },
  };
}

function createMapContent(sheet: Sheet, map: Buffer | null, width: number): Block {
  if (!map) {
    return createFact(
      sheet,
      {
        label: 'Map',
        value: 'Location unavailable',
        note: 'No capture in this report has a position. The reason is given beside each one.',
      },
      width,
    );
  }
  return {
    height: (width * MAP_HEIGHT) / MAP_WIDTH,
    draw: (x, y) => void sheet.document.image(map, x, y, { width }),
  };
}

export async function appendMapAndLink(report: Report, map: Buffer | null): Promise<void> {
  const { sheet, share, publicUrl } = report;
  const url = share.verifyUrl ?? `${publicUrl}/verify`;
  const qrCode = await createQrCode(sheet, url);
  const row = createRow(sheet, [
    { padding: map ? 0 : PADDING, createContent: (width) => createMapContent(sheet, map, width) },
    {
      width: sheet.width / 3,
      padding: PADDING,
      createContent: (width) => createLinkContent(report, url, qrCode, width),
    },
  ]);
  const notice = createText(
    sheet,
    'The pictures in this report are reduced copies, so they do not have the hashes printed beside them. The ' +
      'hashes belong to the original files, which Photo Proof’s server read and verified again to make this ' +
      'report. The report itself is not sealed: to rely on it, check the originals.',
    TEXT_STYLES.muted,
    sheet.width,
  );
  appendBlock(sheet, stackBlocks([row, notice], 7));
}
