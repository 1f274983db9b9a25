import { existsSync } from 'node:fs';
import path from 'node:path';

export const DATA_DIRECTORY = path.resolve(
  process.env.CONFORMANCE_DATA_DIRECTORY ?? path.join(import.meta.dirname, '../../../shared/data'),
);

if (!existsSync(DATA_DIRECTORY)) {
  throw new Error(
    `${DATA_DIRECTORY} does not exist. Set CONFORMANCE_DATA_DIRECTORY to the outside test data.`,
  );
}
