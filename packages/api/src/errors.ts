import * as z from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_challenge: 400,
  unauthorized: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  invalid_google_token: 401,
  pack_limit_reached: 402,
  invalid_url_signature: 403,
  url_expired: 403,
  not_found: 404,
  pack_not_found: 404,
  capture_not_found: 404,
  device_key_not_found: 404,
  collection_not_found: 404,
  link_not_found: 404,
  checkout_not_found: 404,
  google_link_requires_password: 409,
  pack_already_sealed: 409,
  pack_changed: 409,
  uploads_incomplete: 409,
  integrity_token_expired: 409,
  too_many_unsealed_packs: 409,
  collection_full: 409,
  too_many_links: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  hash_mismatch: 422,
  length_mismatch: 422,
  invalid_signature: 422,
  profile_limit_exceeded: 422,
  reference_not_found: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** `code` is a plain string so that an installed app can read the codes of a newer server. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
