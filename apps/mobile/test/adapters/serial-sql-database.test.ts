import { createFakePhone, createFakePorts } from '@photo-proof/mobile-dev';
import { DiskFullError } from '../../src/ports/files';

const SETTINGS = { apiUrl: 'http://server.invalid' };

async function createDatabase() {
  const phone = await createFakePhone();
  const { database } = createFakePorts(phone, SETTINGS);
  await database.executeScript('CREATE TABLE items (id INTEGER)');
  return { phone, database };
}

test('rolls back a failed transaction without a statement issued during it', async () => {
  const { database } = await createDatabase();

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.query('INSERT INTO items VALUES (1)');
      throw new Error('task failed');
    }),
    database.query('INSERT INTO items VALUES (2)'),
  ]);

  expect(await database.query('SELECT id FROM items')).toEqual([{ id: 2 }]);
});

test('keeps only committed rows when the app is killed in a transaction', async () => {
  const { phone, database } = await createDatabase();
  await database.runTransaction((transaction) => transaction.query('INSERT INTO items VALUES (1)'));

  await new Promise((resolve) => {
    void database.runTransaction(async (transaction) => {
      await transaction.query('INSERT INTO items VALUES (2)');
      resolve(phone.killApp());
    });
  });

  expect(await createFakePorts(phone, SETTINGS).database.query('SELECT id FROM items')).toEqual([{ id: 1 }]);
});

test('reports SQLITE_FULL as a full disk', async () => {
  const { phone, database } = await createDatabase();
  phone.set({ isDiskFull: true });

  await expect(database.query('INSERT INTO items VALUES (1)')).rejects.toBeInstanceOf(DiskFullError);
});
