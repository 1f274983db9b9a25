// The bundle rules without the zip library, for callers that may only need to read a directory.
export { isFileManagerArtifact } from './bundle-paths';
export * from './group-bundle-entries';
