import { Paths } from 'expo-file-system';
import type { FilePath } from '../ports/files';

const CACHE_URI = Paths.cache.uri;
const DOCUMENT_URI = Paths.document.uri;

export function getFileUri(path: FilePath): string {
  return Paths.join(path.startsWith('cache/') ? CACHE_URI : DOCUMENT_URI, path);
}

export function getAbsolutePath(path: FilePath): string {
  return decodeURIComponent(new URL(getFileUri(path)).pathname);
}
