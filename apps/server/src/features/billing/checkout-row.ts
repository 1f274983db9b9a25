import type { CheckoutRequest } from '@photo-proof/api';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { CheckoutsTable } from '../../database/billing-tables';
import type { Database, Tables } from '../../database/database';

/** The table's check constraint guarantees the columns of each `kind`. */
export type CheckoutRow = Selectable<CheckoutsTable> & CheckoutRequest;

export function selectCheckouts(database: Database): SelectQueryBuilder<Tables, 'checkouts', CheckoutRow> {
  return database.selectFrom('checkouts').selectAll('checkouts').$castTo<CheckoutRow>();
}
