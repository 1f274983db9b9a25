import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { authCleanupJob } from '../../src/features/auth/auth-cleanup-job';
import { queueMail } from '../../src/features/mail/queue-mail';
import { createUser } from '../support/users';
import { createAuthClient, createEmail, sendConcurrently, useAuthServer } from './auth-client';

const server = useAuthServer();
const client = createAuthClient(server);

/** Searches every row of every table, the job queue included, for `text` as a whole word. */
async function findTablesContaining(text) {
  const tableNames = [];
  for (const { schema, name } of await server.database.introspection.getTables()) {
    const { rows } = await sql`
      select 1 from ${sql.id(schema, name)} as stored_row where stored_row::text ~ ${`(?<![.\\w])${text}(?!\\w)`}
    `.execute(server.database);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

test('stores no code in clear text', async () => {
  const code = await client.requestSignUpCode(createEmail());

  expect(code).toMatch(/^\d{6}$/);
  expect(await findTablesContaining(code)).toEqual([]);
});

test('stores no part of a refresh token in clear text', async () => {
  const tokens = await client.signIn(await createUser(server));

  expect(await Promise.all(tokens.refresh_token.split('.').map(findTablesContaining))).toEqual([[], []]);
});

test('stores a password as an Argon2id hash', async () => {
  const { id } = await createUser(server);

  const user = await server.database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

  expect(user.password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});

test('account deletion leaves neither the address nor the id, with jobs still queued', async () => {
  const user = await createUser(server);
  await client.post('sign-in', { email: user.email, password: 'wrong-password' });
  await client.post('sign-up', { email: user.email, password: 'other-password' });
  await client.post('password-reset', { email: user.email });
  await queueMail(server.database, {
    userId: user.id,
    to: user.email,
    subject: 'Receipt',
    text: 'Thank you.',
  });
  expect(await findTablesContaining(user.email)).toEqual(['email_codes', 'queued_mails', 'users']);

  await user.request('DELETE', '/me');

  expect(await findTablesContaining(user.email)).toEqual([]);
  expect(await findTablesContaining(user.id)).toEqual([]);
});

test.each(['email_codes', 'sessions', 'rate_limits'])('the cleanup job removes expired %s', async (table) => {
  const user = await createUser(server);
  await client.signIn(user);
  await client.post('password-reset', { email: user.email });
  server.clock.advance({ days: 401 });

  await authCleanupJob.run(server.dependencies);

  expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('the cleanup job keeps what has not expired', async () => {
  const user = await createUser(server);
  const { email } = user;
  const tokens = await client.signIn(user);
  await sendConcurrently(4, () => client.post('password-reset', { email }));
  const code = await client.requestResetCode(email);

  await authCleanupJob.run(server.dependencies);

  expect((await client.getAccount(tokens)).status).toBe(200);
  expect((await client.post('password-reset', { email })).status).toBe(429);
  expect(
    (await client.post('password-reset/confirm', { email, code, password: 'new-password' })).status,
  ).toBe(200);
});
