/** Waits until the checks have ended. Returns the protocol's verdict, or `unchecked` if there is none. */
export function readVerdict(page) {
  return getVerdictRegion(page).and(page.locator('[data-verdict]')).getAttribute('data-verdict');
}

export function getVerdictRegion(page) {
  return page.getByRole('region', { name: 'Verdict', exact: true });
}

/** `scope` is a page, or one pack of a collection. Returns `{ hash: 'pass', server: 'pass', ... }`. */
export function readLayerStatuses(scope) {
  return scope
    .locator('[data-layer]')
    .evaluateAll((rows) => Object.fromEntries(rows.map(({ dataset }) => [dataset.layer, dataset.status])));
}

/** Returns the status of each shown capture, in order. */
export function readCaptureStatuses(scope) {
  return scope
    .getByRole('list', { name: 'Captures' })
    .getByRole('listitem')
    .evaluateAll((items) => items.map(({ dataset }) => dataset.status));
}

export function getCapture(scope, label) {
  return scope.getByRole('list', { name: 'Captures' }).getByRole('listitem', { name: label, exact: true });
}
