import { observable, runInAction } from 'mobx';
import pLimit from 'p-limit';
import type { FilePath } from '../../ports/files';
import type { UserContext } from '../session/user-context';

const MAX_PARALLEL_DOWNLOADS = 4;

/** Tracks which image files exist on the phone, and downloads missing ones. */
export class ImageCache {
  readonly #context: UserContext;
  readonly #uris = observable.map<FilePath, string>();
  readonly #downloads = new Map<FilePath, Promise<void>>();
  readonly #limit = pLimit(MAX_PARALLEL_DOWNLOADS);

  constructor(context: UserContext) {
    this.#context = context;
  }

  /** Observable. Null while the file is not known to exist. */
  getUri(path: FilePath): string | null {
    return this.#uris.get(path) ?? null;
  }

  addFile(path: FilePath): void {
    runInAction(() => this.#uris.set(path, this.#context.ports.files.getUri(path)));
  }

  async addDirectory(directory: FilePath): Promise<void> {
    const fileNames = await this.#context.ports.files.list(directory);
    runInAction(() => fileNames.forEach((fileName) => this.addFile(`${directory}/${fileName}`)));
  }

  /** Does nothing if the file exists. Never rejects: the next refresh brings a new URL and tries again. */
  download(url: string, path: FilePath): Promise<void> {
    const download =
      this.#downloads.get(path) ??
      this.#limit(() => this.#downloadIfMissing(url, path))
        .catch(() => runInAction(() => void this.#uris.delete(path)))
        .finally(() => this.#downloads.delete(path));
    this.#downloads.set(path, download);
    return download;
  }

  /** Deletes a file or a directory, and what is still being downloaded into it. */
  async delete(path: FilePath): Promise<void> {
    runInAction(() => {
      for (const entries of [this.#uris, this.#downloads]) {
        [...entries.keys()].filter((key) => key.startsWith(path)).forEach((key) => entries.delete(key));
      }
    });
    await this.#context.ports.files.delete(path);
  }

  async #downloadIfMissing(url: string, path: FilePath): Promise<void> {
    const { files } = this.#context.ports;
    if (this.#isCancelled(path)) return;
    if (!(await files.exists(path))) await files.download(url, path);
    if (this.#isCancelled(path)) await files.delete(path);
    else this.addFile(path);
  }

  #isCancelled(path: FilePath): boolean {
    return this.#context.signal.aborted || !this.#downloads.has(path);
  }
}
