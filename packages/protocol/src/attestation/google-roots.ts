/** Fingerprints of the keys in roots.json of github.com/android/keyattestation. */
export const GOOGLE_ATTESTATION_ROOT_FINGERPRINTS = [
  'feb2ea7551ee316ed4bb443c8293b884dbfdea40b603ee3e4f4a897e4580fbae', // RSA-4096
  '3ee44512a1af2beb39c889490c60ea3f82e43f5d5a5532f5ab9419f676cd07ec', // EC P-384
  '448683040b314116a2de8d318812da1d14ee2102a661859d8a8750ab1e4234c1', // ML-DSA-87
];
