export function createFakeGoogleSignIn() {
  return {};
}
