import { OIDS } from '../der/object-identifiers';
import { type Certificate, readValidity } from '../der/read-certificate';
import { getErrorMessage } from '../protocol-error';
import { createCheck } from '../verification/create-check';
import type { CheckResult } from '../verification/report';

/** Uses only times that the server signed, so the result is the same on any day of verification. */
export function checkChainDates(
  certificates: Certificate[],
  registeredAt: string,
  sealedAt: string,
): CheckResult {
  const check = {
    id: 'chain.dates',
    expected: `valid at some instant from ${registeredAt} to ${sealedAt}`,
    passDetail: 'The key’s certificates were in force when it was in use.',
    failDetail: 'The key’s certificates were not in force when it was in use.',
  };
  try {
    const { start, end } = getValidityPeriod(certificates);
    return createCheck({
      ...check,
      actual: `valid from ${formatBound(start)} to ${formatBound(end)}`,
      isPassing: start <= end && start <= Date.parse(sealedAt) && end >= Date.parse(registeredAt),
    });
  } catch (error) {
    return createCheck({ ...check, actual: getErrorMessage(error), isPassing: false });
  }
}

function getValidityPeriod(certificates: Certificate[]): { start: number; end: number } {
  // The phone chooses the leaf's dates, and the root is pinned by its key.
  const intermediates = certificates.slice(1, -1);
  const periods = intermediates.map(readValidity);
  // Certificates installed at the factory cannot be renewed, so honest phones outlive them.
  const isFactoryChain = intermediates.at(-1)?.subjectAttributeOids.includes(OIDS.serialNumber);
  return {
    start: Math.max(...periods.map(({ notBefore }) => notBefore)),
    end: isFactoryChain ? Infinity : Math.min(...periods.map(({ notAfter }) => notAfter)),
  };
}

function formatBound(time: number): string {
  return Number.isFinite(time) ? new Date(time).toISOString() : 'any time';
}
