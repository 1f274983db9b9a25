import { COLORS } from '../../typesetting/colors';
import { placeBlocks, stackBlocks, type Block } from '../layout/blocks';
import type { Cell } from '../layout/cells';
import type { Sheet } from '../layout/sheet';
import { createIcon, TONES } from '../layout/status';
import { createText, TEXT_STYLES } from '../layout/text';
import type { Picture } from '../load-pictures';
import type { Exhibit } from '../verify-share';

const VIDEO_ICON_PATH = 'M2 6H16V18H2ZM16 10.5L22 7V17L16 13.5';
const ICON_SIZE = 24;
const PLACEHOLDER_WIDTH = 200;

function describeMissingPicture({ status, record }: Exhibit): {
  iconPath: string;
  title: string;
  detail: string;
} {
  if (status === 'not_supplied') {
    return {
      iconPath: TONES.unknown.iconPath,
      title: 'No picture',
      detail: 'The file was not available when this report was made.',
    };
  }
  if (status !== 'unchanged') {
    return {
      iconPath: TONES.fail.iconPath,
      title: 'No picture',
      detail: 'This report shows only files that match a valid seal.',
    };
  }
  if (record.kind === 'video') {
    const duration = record.duration_ms === null ? '' : `, ${Math.round(record.duration_ms / 1000)} s`;
    return {
      iconPath: VIDEO_ICON_PATH,
      title: `Video${duration}`,
      detail: 'To watch it, open the original file.',
    };
  }
  return {
    iconPath: TONES.absent.iconPath,
    title: 'No picture',
    detail: 'This is the file that was sealed, but it cannot be shown as a picture.',
  };
}

function createPlaceholder(sheet: Sheet, exhibit: Exhibit, width: number, height: number): Block {
  const { iconPath, title, detail } = describeMissingPicture(exhibit);
  const content = stackBlocks(
    [
      placeBlocks([
        createIcon(sheet, iconPath, COLORS.ruleStrong, ICON_SIZE),
        (PLACEHOLDER_WIDTH - ICON_SIZE) / 2,
      ]),
      createText(sheet, title, { ...TEXT_STYLES.strong, align: 'center' }, PLACEHOLDER_WIDTH),
      createText(sheet, detail, { ...TEXT_STYLES.muted, align: 'center' }, PLACEHOLDER_WIDTH),
    ],
    4,
  );
  return {
    ...placeBlocks([content, (width - PLACEHOLDER_WIDTH) / 2, (height - content.height) / 2]),
    height,
  };
}

/** The whole picture, never cropped, or a placeholder that says why there is none. */
export function createPictureCell(
  sheet: Sheet,
  exhibit: Exhibit,
  picture: Picture | null,
  height: number,
): Cell {
  function createContent(width: number): Block {
    if (!picture) return createPlaceholder(sheet, exhibit, width, height);
    return {
      height,
      draw: (x, y) =>
        void sheet.document.image(picture, x, y, { fit: [width, height], align: 'center', valign: 'center' }),
    };
  }
  return { padding: 0, background: COLORS.background, createContent };
}
