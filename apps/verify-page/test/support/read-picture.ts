/** The SHA-256 of the bytes behind an `img` or `video` element. */
export function hashDisplayedBytes(locator) {
  return locator.evaluate(async ({ currentSrc }) => {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetch(currentSrc)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  });
}

/** The picture that is displayed from the hashed bytes. The server's preview has another name. */
export function getOriginal(scope, label) {
  return scope.getByRole('img', { name: label, exact: true });
}
