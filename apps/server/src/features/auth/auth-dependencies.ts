import type { Dependencies } from '../../dependencies';

export type AuthDependencies = Pick<Dependencies, 'database' | 'clock' | 'settings'>;
