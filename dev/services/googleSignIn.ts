import { type GoogleSignIn } from '../../src/services/googleSignIn';

export const googleSignIn = {} as GoogleSignIn;
