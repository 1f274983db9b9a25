/** Each account has its own two keys on a phone. A new `generation` leaves the previous keys intact. */
export function getKeyAlias(key: 'device' | 'biometric', userId: string, generation: number): string {
  return `${key}-key-${userId}-${generation}`;
}
