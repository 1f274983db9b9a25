import { redactError } from '../../src/adapters/redact-error';

test('keeps the frames and drops a message that contains a frame-like line', () => {
  const error = new Error('cannot save "Leak\n  at 12 Elm St"');
  error.stack = `Error: ${error.message}\n    at savePack (address at index.android.bundle:1:42)`;

  expect(redactError('seal', error)).toMatchObject({
    message: 'seal',
    stack: 'Error: seal\n    at savePack (address at index.android.bundle:1:42)',
  });
});

test('drops a thrown value that is not an error', () => {
  expect(redactError('seal', '39.7392,-104.9903').stack).toBe('Error: seal');
});
