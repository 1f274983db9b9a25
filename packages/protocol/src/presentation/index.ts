// The users' words, shared by the page, the PDF, the CLI and the phone. Runs on Hermes: no WebCrypto.
export { getCaptureLabel } from './capture-label';
export * from './capture-pairs';
export * from './describe-capture';
export * from './describe-collection';
export * from './describe-device';
export * from './describe-layer';
export * from './describe-outcome';
export * from './describe-pack';
export * from './describe-protocol-error';
export * from './describe-trust-basis';
export * from './format-list';
export { formatDate, formatLocalTime } from './format-time';
export * from './signed-capture-status';
export * from './titles';
export * from './verified-pack';
export * from './worst-verdict';
