import { createFakePhone, createFakePorts } from '@photo-proof/mobile-dev';
import { when } from 'mobx';
import { createServices } from '../../src/create-services';
import { failCall, interceptCalls } from './port-calls';
import { createUser, SERVER_URL } from './test-server';

const servicesByPhone = new Map();

afterEach(() => {
  for (const phone of servicesByPhone.keys()) killApp(phone);
});

// A killed app never gets to clear its timers, which would keep Jest from exiting.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const setTimer = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = setTimer(...args);
    timers.push(timer);
    return timer;
  };
}

afterAll(() => timers.forEach((timer) => timer.close()));

export function killApp(phone) {
  phone.killApp();
  servicesByPhone.get(phone)?.stop();
  servicesByPhone.delete(phone);
}

/** Kills the app if it runs on `phone`, starts it, and waits until it has read its storage. */
export async function startApp(phone, settings = {}) {
  killApp(phone);
  const services = createServices(createFakePorts(phone, { apiUrl: SERVER_URL, ...settings }));
  servicesByPhone.set(phone, services);
  await when(() => services.session.status !== 'starting');
  return services;
}

/** Resolves to the stores of the account that is signed in after the restart. */
export async function restartApp(phone) {
  return (await startApp(phone)).session.current;
}

/**
 * A new phone, signed in to `user` or a new account, with no request in flight. `app` holds the account's stores.
 * Map downloads fail unless `downloadsMaps` is set, since the server would render one for every sealed pack.
 */
export async function createSignedInPhone({ user, settings, downloadsMaps = false, ...userOptions } = {}) {
  const signedInUser = user ?? (await createUser(userOptions));
  const phone = await createFakePhone();
  phone.setPermission('location', 'granted');
  interceptCalls(phone, 'files.download', ({ args: [, path] }, proceed) =>
    path.endsWith('/map.png') && !downloadsMaps ? failCall() : proceed(),
  );
  const services = await startApp(phone, settings);
  const { session } = services;
  await session.signIn({ email: signedInUser.email, password: signedInUser.password });
  await session.current.synchronize();
  return { phone, user: signedInUser, services, session, app: session.current };
}
