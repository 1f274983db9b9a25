export * from './signing';
export type * from './verification/report';
