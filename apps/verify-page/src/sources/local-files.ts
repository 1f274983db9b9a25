export interface LocalFile {
  /** Relative to the parent of what the reader chose or dropped. */
  path: string;
  file: File;
}

export function listChosenFiles(files: FileList): LocalFile[] {
  return Array.from(files, (file) => ({ path: file.webkitRelativePath || file.name, file }));
}

/** Descends into a dropped directory, since Safari unpacks a zip as it downloads it. */
export async function listDroppedFiles({ items, files }: DataTransfer): Promise<LocalFile[]> {
  const entries = Array.from(items, (item) => item.webkitGetAsEntry()).filter((entry) => entry !== null);
  return entries.some((entry) => entry.isDirectory) ? listEntryFiles(entries) : listChosenFiles(files);
}

async function listEntryFiles(entries: FileSystemEntry[]): Promise<LocalFile[]> {
  const results = await Promise.all(
    entries.map((entry) =>
      entry.isDirectory
        ? listDirectoryFiles((entry as FileSystemDirectoryEntry).createReader())
        : readFileEntry(entry as FileSystemFileEntry),
    ),
  );
  return results.flat();
}

/** `readEntries` returns one batch per call, and an empty batch at the end. */
async function listDirectoryFiles(reader: FileSystemDirectoryReader): Promise<LocalFile[]> {
  const entries = await new Promise<FileSystemEntry[]>((resolve, reject) =>
    reader.readEntries(resolve, reject),
  );
  if (entries.length === 0) return [];
  return [...(await listEntryFiles(entries)), ...(await listDirectoryFiles(reader))];
}

async function readFileEntry(entry: FileSystemFileEntry): Promise<LocalFile> {
  const file = await new Promise<File>((resolve, reject) => entry.file(resolve, reject));
  return { path: entry.fullPath.slice(1), file };
}
