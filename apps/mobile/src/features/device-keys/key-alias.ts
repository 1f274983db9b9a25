/** Each account has its own two keys on a phone. */
export function getKeyAlias(key: 'device' | 'biometric', userId: string): string {
  return `${key}-key-${userId}`;
}
