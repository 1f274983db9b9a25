import { expect, test } from 'vitest';
import { groupBundleEntries } from '../src/bundle/rules';

const MEBIBYTE = 1024 * 1024;

function groupPaths(paths) {
  const packs = groupBundleEntries(paths.map((path) => ({ path, bytes: 1 })));
  return packs.map(({ directory, mediaEntries }) => [directory, [...mediaEntries.keys()]]);
}

function listPaths(count, name) {
  return Array.from({ length: count }, (_, index) => `${index}/${name}`);
}

test.each([
  ['a court bundle', ['pack.json', 'media/0.jpg', 'report.pdf', 'keys.json'], [['', ['media/0.jpg']]]],
  ['paths that start with ./', ['./pack.json', './media/0.jpg'], [['', ['media/0.jpg']]]],
  [
    'a zip made again on macOS',
    ['pack/pack.json', 'pack/media/0.jpg', 'pack/media/.DS_Store', '__MACOSX/pack/media/._0.jpg'],
    [['pack', ['media/0.jpg']]],
  ],
  [
    'a zip made again on Windows',
    ['pack\\pack.json', 'pack\\media\\0.jpg', 'pack\\media\\Thumbs.db', 'pack\\media\\desktop.ini'],
    [['pack', ['media/0.jpg']]],
  ],
  [
    'a collection',
    ['README.txt', '02-out/pack.json', '02-out/media/3.mp4', '01-in/pack.json', '01-in/media/0.jpg'],
    [
      ['01-in', ['media/0.jpg']],
      ['02-out', ['media/3.mp4']],
    ],
  ],
  ['other files under media/', ['pack.json', 'media/new/extra.png'], [['', ['media/new/extra.png']]]],
])('groups %s', (_name, paths, expected) => {
  expect(groupPaths(paths)).toEqual(expected);
});

test.each([
  '../0.jpg',
  'media/../../0.jpg',
  '..\\0.jpg',
  '/tmp/0.jpg',
  'C:\\0.jpg',
  '__MACOSX/../media/0.jpg',
  'pack.json\0.txt',
])('refuses the path %j', (path) => {
  expect(() => groupPaths(['pack.json', path])).toThrow(expect.objectContaining({ code: 'unsafe_path' }));
});

test.each(['media/0.jpg', 'Media/0.JPG', 'media\\0.jpg', 'media//0.jpg', 'media./0.jpg '])(
  'refuses %j beside media/0.jpg',
  (path) => {
    expect(() => groupPaths(['pack.json', 'media/0.jpg', path])).toThrow(
      expect.objectContaining({ code: 'duplicate_entry' }),
    );
  },
);

test('refuses a bundle without a pack', () => {
  expect(() => groupPaths(['README.txt'])).toThrow('bundle has no pack.json');
});

test('refuses a collection from which one pack.json was removed', () => {
  expect(() => groupPaths(['01/pack.json', '02/media/0.jpg'])).toThrow('02/media/0.jpg has no pack.json');
});

test.each([
  ['entry count', listPaths(4001, 'note.txt')],
  ['pack count', listPaths(101, 'pack.json')],
  [
    'media file count of pack.json',
    ['pack.json', ...listPaths(1001, 'a.jpg').map((path) => `media/${path}`)],
  ],
  ['path length', ['a'.repeat(1025)]],
])('limits the %s', (limitName, paths) => {
  expect(() => groupPaths(paths)).toThrow(`${limitName} exceeds the limit`);
});

test.each([
  ['pack.json', [{ path: 'pack.json', bytes: 5 * MEBIBYTE }]],
  ['all pack.json files', listPaths(5, 'pack.json').map((path) => ({ path, bytes: 4 * MEBIBYTE }))],
  [
    'media/0.mp4',
    [
      { path: 'pack.json', bytes: 1 },
      { path: 'media/0.mp4', bytes: 1025 * MEBIBYTE },
    ],
  ],
])('limits the size of %s', (subject, entries) => {
  expect(() => groupBundleEntries(entries)).toThrow(`byte count of ${subject} exceeds the limit`);
});
