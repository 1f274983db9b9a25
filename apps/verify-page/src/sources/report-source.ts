import type { LinkedPack } from '@photo-proof/api';
import type { Pack } from '@photo-proof/protocol';
import type { FileInput } from '../hashing/hash-messages';

export interface FileSource {
  /** Unique in the report, and the same when the report is loaded again. */
  id: string;
  bytes: number;
  openInput(): Promise<FileInput>;
}

export interface PackSource {
  /** Parsed once: this object is both displayed and verified. */
  pack: Pack;
  /** Keyed by bundle path (`media/0.jpg`). */
  files: Map<string, FileSource>;
  /** What the server adds, none of it sealed. Null for a pack from the reader's disk. */
  link: LinkedPack | null;
}

export interface Collection {
  name: string;
  unavailablePackCount: number;
}

/** What a report is about: a link, or a download on the reader's disk. */
export interface ReportSource {
  collection: Collection | null;
  /** Enough for the first screen. */
  initialPacks: PackSource[];
  /** Resolves no earlier than the first picture, which should not have to compete for bandwidth. */
  loadRemainingPacks(): Promise<PackSource[]>;
}
