import type { CheckoutRequest } from '@photo-proof/api';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { CheckoutsTable } from '../../database/billing-tables';
import type { Database, Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';

/** The table's check constraint guarantees the columns of each `kind`. */
export type CheckoutRow = Selectable<CheckoutsTable> & CheckoutRequest;

export function selectCheckouts(database: Database): SelectQueryBuilder<Tables, 'checkouts', CheckoutRow> {
  return database.selectFrom('checkouts').selectAll('checkouts').$castTo<CheckoutRow>();
}

export async function requireCheckout(
  database: Database,
  filter: { reference: string } | { id: string; user_id?: string },
): Promise<CheckoutRow> {
  const checkout = await selectCheckouts(database)
    .where((eb) => eb.and(filter))
    .executeTakeFirst();
  if (checkout) return checkout;
  const name = 'reference' in filter ? `reference ${filter.reference}` : `checkout_id ${filter.id}`;
  throw new ApiError('checkout_not_found', `${name} does not exist, or its account has been deleted`);
}
