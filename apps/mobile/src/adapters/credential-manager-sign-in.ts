import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import type { GoogleSignIn } from '../ports/google-sign-in';

/** `webClientId` becomes the audience of the ID token. */
export function createCredentialManagerSignIn(webClientId: string): GoogleSignIn {
  return {
    async requestIdToken() {
      GoogleOneTapSignIn.configure({ webClientId });
      await GoogleOneTapSignIn.checkPlayServices();
      const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error(`Google sign-in ended with response type ${type}`);
      return data.idToken;
    },
  };
}
