const mockSdk = { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() };

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: mockSdk }));

/** The adapter reads its client ids when its module loads. */
function loadAdapter({ platform = 'ios', webClientId = 'web-id', iosClientId = 'ios-id' } = {}) {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = webClientId;
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = iosClientId;
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = platform;
  return jest.requireActual('../googleSignIn').googleSignIn;
}

beforeEach(() => {
  Object.values(mockSdk).forEach((method) => method.mockReset());
  mockSdk.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'id-token', user: { email: 'maya@gmail.com' } },
  });
});

it.each([
  [{ platform: 'ios' }, true],
  [{ platform: 'ios', iosClientId: '' }, false],
  [{ platform: 'android', iosClientId: '' }, true],
  [{ platform: 'android', webClientId: '' }, false],
])('with %j, isConfigured is %s', (options, expected) => {
  expect(loadAdapter(options).isConfigured).toBe(expected);
});

it('configures the SDK with both client ids', async () => {
  await loadAdapter().requestCredential();

  expect(mockSdk.configure).toHaveBeenCalledWith({ webClientId: 'web-id', iosClientId: 'ios-id' });
});

it('returns the ID token and the address', async () => {
  expect(await loadAdapter().requestCredential()).toEqual({ idToken: 'id-token', email: 'maya@gmail.com' });
});

it("ends the SDK's session, so that the next request shows the account chooser", async () => {
  await loadAdapter().requestCredential();

  expect(mockSdk.signOut).toHaveBeenCalled();
});

it('returns null when the user cancels', async () => {
  mockSdk.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await loadAdapter().requestCredential()).toBeNull();
});

it.each(['hasPlayServices', 'signIn'])('reports google_unavailable when %s rejects', async (method) => {
  mockSdk[method].mockRejectedValue(new Error('Native failure'));

  await expect(loadAdapter().requestCredential()).rejects.toMatchObject({ code: 'google_unavailable' });
});
