/** The record fields of a capture without a position. Its documents have no map, so they render faster. */
export const NO_FIX = {
  lat: null,
  lon: null,
  accuracy_m: -1,
  location_status: 'disabled',
  location_age_ms: null,
};
