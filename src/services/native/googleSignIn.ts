import { type GoogleSignIn } from '../googleSignIn';

export const googleSignIn = {} as GoogleSignIn;
