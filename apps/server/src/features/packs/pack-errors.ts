import { ApiError } from '../../http/api-error';

/** Also the response for another account's pack and for a deleted one. */
export function createPackNotFoundError(packId: string): ApiError {
  return new ApiError('pack_not_found', `pack_id ${packId} does not exist`);
}
