import { getPaperSize, type PaperSize } from '@photo-proof/api';

/** A browser's `languageTag` may have no region, in which case the most likely one is used. */
export function getBrowserPaperSize(languageTag: string): PaperSize {
  // Some Linux browsers append a POSIX modifier (`en-US@posix`), which `Intl.Locale` refuses.
  return getPaperSize(new Intl.Locale(languageTag.replace(/@.*/, '')).maximize().baseName);
}
