export type GoogleSignIn = object;
