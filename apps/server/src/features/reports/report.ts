import type { Sheet } from './layout/sheet';
import type { PictureLoader } from './load-pictures';
import type { CheckedShare } from './verify-share';

/** What every section of a report in progress needs. */
export interface Report {
  sheet: Sheet;
  share: CheckedShare;
  loadPicture: PictureLoader;
  hasExhibitNumbers: boolean;
  publicUrl: string;
}
