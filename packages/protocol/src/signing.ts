// The part of the protocol that runs on Hermes: schemas and signed bytes, without WebCrypto.
export * from './encoding/biometric-challenge';
export * from './encoding/bytes';
export * from './encoding/canonical-json';
export * from './encoding/capture-message';
export * from './encoding/hashes';
export { MAX_CAPTURE_COUNT } from './limits';
export * from './schemas/capture-record';
export * from './schemas/evidence';
export * from './schemas/layer-result';
export * from './schemas/manifest';
export * from './schemas/pack';
export * from './schemas/trust-document';
export * from './schemas/values';
