import { fireEvent, screen, within } from '@testing-library/react-native';
import { waitUntil } from '../../support/wait-until';

/** Waits until the control is on the focused screen and enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function findDialog() {
  return within(await screen.findByTestId('dialog'));
}

export async function pressInDialog(name, role = 'button') {
  fireEvent.press(await (await findDialog()).findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signIn({ email, password }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressControl('Sign in');
}

export async function startPack(profileName, title = '') {
  await pressControl('New pack');
  await pressControl(profileName, 'radio');
  await enterText('Title (optional)', title);
  await pressControl('Continue');
}

/** Takes the first `photoCount` photos of a pack and waits for the last check mark. */
export async function takePhotos(photoCount) {
  for (let count = 0; count < photoCount; count++) await pressControl('Take photo');
  await screen.findByLabelText(`Photo ${photoCount}, signed and saved`);
}

/** Resolves to the text that the share sheet received. */
export async function shareLink(phone, buttonName = 'Share link') {
  const sharedCount = phone.outputs.sharedTexts.length;
  await pressControl(buttonName);
  return waitUntil(() => phone.outputs.sharedTexts[sharedCount]);
}

/** Leaves the app and comes back, as after the in-app browser or the system's settings. */
export function returnToApp(phone) {
  phone.set({ isFocused: false });
  phone.set({ isFocused: true });
}
