import type { Verdict } from '@photo-proof/protocol';
import { COLORS } from '../../typesetting/colors';
import { placeBlocks, type Block } from './blocks';
import type { Sheet } from './sheet';
import { createText } from './text';

export type Tone = 'pass' | 'caution' | 'fail' | 'absent' | 'unknown' | 'note';

/** The icons are paths in a 24 x 24 box. */
export const TONES: Record<Tone, { color: string; background: string; iconPath: string }> = {
  pass: { color: COLORS.pass, background: COLORS.passSurface, iconPath: 'M21 6L9 18L3 12' },
  caution: {
    color: COLORS.caution,
    background: COLORS.cautionSurface,
    iconPath: 'M12 2.5L22.5 21H1.5ZM12 9.5V13.5M12 17V17.2',
  },
  fail: { color: COLORS.fail, background: COLORS.failSurface, iconPath: 'M5 5L19 19M19 5L5 19' },
  absent: { color: COLORS.textMuted, background: COLORS.background, iconPath: 'M5 12H19' },
  unknown: {
    color: COLORS.textMuted,
    background: COLORS.background,
    iconPath: 'M7 8C7 2 17 2 17 8C17 12 12 11.5 12 15.5M12 20.3V20.5',
  },
  note: {
    color: COLORS.textMuted,
    background: COLORS.background,
    iconPath: 'M3 3H21V21H3ZM12 11.5V17M12 7.3V7.5',
  },
};

export const TONE_BY_VERDICT: Record<Verdict, Tone> = {
  verified: 'pass',
  caution: 'caution',
  incomplete: 'unknown',
  failed: 'fail',
};

export function createIcon({ document }: Sheet, iconPath: string, color: string, size: number): Block {
  return {
    height: size,
    draw(x, y) {
      document
        .save()
        .translate(x, y)
        .scale(size / 24);
      document.path(iconPath).lineWidth(2.3).lineCap('round').lineJoin('round').stroke(color).restore();
    },
  };
}

/** An icon and a word, so that a status survives a black-and-white copy. */
export function createStatus(sheet: Sheet, tone: Tone, title: string, width: number, size = 9.5): Block {
  const { color, iconPath } = TONES[tone];
  const indent = size * 1.6;
  return placeBlocks(
    [createIcon(sheet, iconPath, color, size * 1.1), 0, size * 0.12],
    [createText(sheet, title, { fontName: 'semibold', size, color }, width - indent), indent],
  );
}
