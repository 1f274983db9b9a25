// The bundle rules without the zip library and the schemas, which take tens of milliseconds to load.
export { assertWithinLimit, MAX_BUNDLE_ENTRY_COUNT, MAX_DOCUMENT_BYTES } from '../limits';
export * from '../protocol-error';
export { isFileManagerArtifact } from './bundle-paths';
export * from './group-bundle-entries';
