import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { CodedError } from '../../utils/CodedError';
import { type GoogleSignIn } from '../googleSignIn';

const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

export const googleSignIn: GoogleSignIn = {
  isConfigured: Boolean(webClientId) && (Platform.OS !== 'ios' || Boolean(iosClientId)),

  async requestCredential() {
    try {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;
      // Android skips the account chooser while the SDK holds a session.
      await GoogleSignin.signOut();
      const { idToken, user } = response.data;
      if (!idToken) throw new Error('The sign-in response has no idToken');
      return { idToken, email: user.email };
    } catch (cause) {
      throw new CodedError('google_unavailable', 'Google sign-in failed on the device', { cause });
    }
  },
};
