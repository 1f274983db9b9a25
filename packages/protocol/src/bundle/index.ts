export { BlobReader, Reader } from '@zip.js/zip.js/lib/zip-core-custom.js';
export * from './read-zip-entries';
export * from './rules';
