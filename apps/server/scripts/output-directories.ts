import path from 'node:path';

export const DIST_DIRECTORY = path.resolve(import.meta.dirname, '../dist');
export const ASSETS_DIRECTORY = path.join(DIST_DIRECTORY, 'assets');
