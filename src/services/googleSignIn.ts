export interface GoogleCredential {
  idToken: string;
  email: string;
}

export interface GoogleSignIn {
  /** False when the build lacks a client id that this platform needs. */
  isConfigured: boolean;
  /** Shows Google's account chooser. Resolves to null when the user cancels. */
  requestCredential(): Promise<GoogleCredential | null>;
}
