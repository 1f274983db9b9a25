import { createFakePhone } from '@photo-proof/mobile-dev';
import { configure, render } from '@testing-library/react-native';
import { createApp } from '../../../src/create-app';
import { createSignedInPhone, startApp } from '../../support/simulated-phone';
import { createSealedPack, createUser } from '../../support/test-server';

configure({ asyncUtilTimeout: 20_000 });
// React records a stack for every element, and Jest has raised the depth to 100 frames.
Error.stackTraceLimit = 5;

// The stores change whenever the real server answers, which no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export function renderApp(services) {
  const App = createApp(services);
  render(<App />);
}

/** A new phone, on the Sign in screen. */
export async function renderSignedOutApp() {
  const phone = await createFakePhone();
  renderApp(await startApp(phone));
  return { phone };
}

/** A new phone, in the Vault. Takes the options of `createSignedInPhone`. */
export async function renderSignedInApp(options = {}) {
  const signedInPhone = await createSignedInPhone(options);
  renderApp(signedInPhone.services);
  return signedInPhone;
}

/** The Vault of a Pro account with one sealed pack for each entry of `packOptions`. */
export async function renderVault(...packOptions) {
  const user = await createUser({ tier: 'pro' });
  const packs = [];
  for (const options of packOptions) packs.push(await createSealedPack(user, options));
  return { packs, ...(await renderSignedInApp({ user })) };
}
