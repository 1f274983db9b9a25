/** The first identifier octet of each ASN.1 type in use. */
export const DER_TAGS = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  objectIdentifier: 0x06,
  enumerated: 0x0a,
  utf8String: 0x0c,
  utcTime: 0x17,
  generalizedTime: 0x18,
  sequence: 0x30,
  set: 0x31,
  /** `[n] EXPLICIT` is this value plus n, for n up to 30. */
  explicit: 0xa0,
} as const;

/** In an identifier octet, means that the tag number follows in base 128. */
export const HIGH_TAG_NUMBER = 0x1f;
