import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildPlanPeriods } from '../../src/features/plans/build-plan-periods';
import { getPlanStatus } from '../../src/features/plans/plan-status';

const DAY_MS = 24 * 60 * 60 * 1000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function createEvent(kind, date, tier, billing_period = 'month') {
  return { id: `${kind} ${date}`, kind, occurred_at: new Date(date), tier, billing_period };
}

function listSpans(...events) {
  const toDate = (time) => time.toISOString().slice(0, 10);
  return buildPlanPeriods(events).map(({ tier, start, end }) => `${tier} ${toDate(start)} ${toDate(end)}`);
}

function createEventsArbitrary(...kinds) {
  const event = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom(...kinds),
    occurred_at: fc.nat(90).map((dayCount) => new Date(Date.UTC(2027, 0, 1 + dayCount))),
    tier: fc.constantFrom('personal', 'pro'),
    billing_period: fc.constantFrom('month', 'year'),
  });
  return fc.uniqueArray(event, { selector: ({ id }) => id });
}

test.each([
  ['2027-01-31', 'month', '2027-02-28'],
  ['2028-01-31', 'month', '2028-02-29'],
  ['2028-02-29', 'year', '2029-02-28'],
])('a period from %s of one %s ends on %s', (start, billingPeriod, end) => {
  expect(listSpans(createEvent('paid', start, 'pro', billingPeriod))).toEqual([`pro ${start} ${end}`]);
});

test('a payment after a lapse starts a period at the time of the payment', () => {
  const spans = listSpans(createEvent('paid', '2027-01-01', 'pro'), createEvent('paid', '2027-03-10', 'pro'));

  expect(spans).toEqual(['pro 2027-01-01 2027-02-01', 'pro 2027-03-10 2027-04-10']);
});

test('a renewal of an upgrade precedes the rest of the lower tier', () => {
  const spans = listSpans(
    createEvent('paid', '2027-01-01', 'personal'),
    createEvent('paid', '2027-01-22', 'pro'),
    createEvent('paid', '2027-02-20', 'pro'),
  );

  expect(spans).toEqual([
    'personal 2027-01-01 2027-01-22',
    'pro 2027-01-22 2027-02-22',
    'pro 2027-02-22 2027-03-22',
    'personal 2027-03-22 2027-04-01',
  ]);
});

test('a plan change from a month to a year extends the current period once', () => {
  const spans = listSpans(
    createEvent('paid', '2027-01-01', 'personal'),
    createEvent('plan_changed', '2027-01-10', 'pro', 'year'),
    createEvent('plan_changed', '2027-01-11', 'pro', 'year'),
  );

  expect(spans).toEqual(['pro 2027-01-01 2028-01-01']);
});

test('a plan change never shortens a paid year', () => {
  const spans = listSpans(
    createEvent('paid', '2027-01-01', 'pro', 'year'),
    createEvent('plan_changed', '2027-06-01', 'personal', 'month'),
  );

  expect(spans).toEqual(['personal 2027-01-01 2028-01-01']);
});

test.each([
  ['2027-01-31T23:59:59.999Z', 'pro'],
  ['2027-02-01T00:00:00.000Z', 'free'],
])('at %s, an account whose period ends on 1 February is on %s', (time, expectedTier) => {
  const plan_periods = buildPlanPeriods([createEvent('paid', '2027-01-01', 'pro')]);

  expect(getPlanStatus({ plan_periods }, new Date(time)).tier).toBe(expectedTier);
});

test('the periods do not depend on the order of arrival', () => {
  const property = fc.property(createEventsArbitrary('paid', 'plan_changed', 'plan_cancelled'), (events) => {
    expect(buildPlanPeriods(events.toReversed())).toEqual(buildPlanPeriods(events));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('periods never overlap', () => {
  const property = fc.property(createEventsArbitrary('paid', 'plan_changed', 'plan_cancelled'), (events) => {
    const boundaries = buildPlanPeriods(events).flatMap(({ start, end }) => [start, end]);

    expect(boundaries).toEqual(boundaries.toSorted((a, b) => a - b));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('every payment keeps its whole month or year, whatever else is bought', () => {
  const validDayCounts = { month: [28, 29, 30, 31], year: [365, 366] };
  const property = fc.property(createEventsArbitrary('paid'), (events) => {
    const periods = buildPlanPeriods(events);
    for (const event of events) {
      const parts = periods.filter((period) => period.event_id === event.id);
      const dayCount = parts.reduce((sum, { start, end }) => sum + (end - start) / DAY_MS, 0);

      expect(validDayCounts[event.billing_period]).toContain(dayCount);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
