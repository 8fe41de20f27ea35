import { type GoogleSignIn } from '../../src/services/googleSignIn';

/** A browser prompt stands in for the account chooser. Only the dev server accepts these tokens. */
export const googleSignIn: GoogleSignIn = {
  isConfigured: true,

  async requestCredential() {
    const email = window.prompt('A phone lists its Google accounts here. Enter any e-mail address.')?.trim();
    return email ? { idToken: `test-google:${email}`, email } : null;
  },
};
