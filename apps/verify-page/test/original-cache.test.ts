import { expect, test } from 'vitest';
import { createOriginalCache } from '../src/checking/original-cache';

function createEntry({ isDisplayed = false } = {}) {
  const entry = {
    bytes: 10,
    isEvicted: false,
    isDisplayed: () => isDisplayed,
    evict: () => (entry.isEvicted = true),
  };
  return entry;
}

test('refuses an entry that is not displayed when it is full', () => {
  const cache = createOriginalCache(() => 20);

  expect([createEntry(), createEntry(), createEntry()].map(cache.admit)).toEqual([true, true, false]);
});

test('evicts the least recently used entry for a displayed one', () => {
  const cache = createOriginalCache(() => 20);
  const entries = [createEntry(), createEntry()];
  entries.forEach(cache.admit);
  cache.markUsed(entries[0]);

  cache.admit(createEntry({ isDisplayed: true }));

  expect(entries.map(({ isEvicted }) => isEvicted)).toEqual([false, true]);
});

test('keeps displayed entries beyond its capacity', () => {
  const cache = createOriginalCache(() => 10);
  const entries = [createEntry({ isDisplayed: true }), createEntry({ isDisplayed: true })];

  entries.forEach(cache.admit);

  expect(entries.map(cache.has)).toEqual([true, true]);
});
