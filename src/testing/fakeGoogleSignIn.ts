import { type GoogleCredential, type GoogleSignIn } from '../services/googleSignIn';

const DEFAULT_CREDENTIAL = { idToken: 'google-id-token', email: 'maya@example.com' };

/** A null `credential` simulates a cancelled account chooser. */
export function createFakeGoogleSignIn(
  credential: GoogleCredential | null = DEFAULT_CREDENTIAL,
): GoogleSignIn {
  return { isConfigured: true, requestCredential: async () => credential };
}
