// A simulated Android device. It replaces hardware, never a check: its output goes through the real verifier.
export { DEVELOPMENT_ANDROID_APP, DEVELOPMENT_ROOT_FINGERPRINT } from './development-authority';
export type { SimulatedKeyOptions, SimulatedKeyOverrides } from './encode-key-description';
export * from './simulated-integrity-token';
export * from './simulated-key';
export * from './simulated-pack';
export * from './simulated-submission';
export { signWithSimulatedKey } from './software-key';
