import NetInfo from '@react-native-community/netinfo';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { type SystemService } from '../system';

export const system: SystemService = {
  subscribeToConnectivity(listener) {
    // The default reachability check polls a Google host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },

  async shareText(message) {
    await Share.share({ message });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  openSettings,

  async openUrl(url) {
    await openURL(url);
  },

  async openMaps(query, { lat, lng }) {
    const encodedQuery = encodeURIComponent(query);
    await openURL(
      Platform.OS === 'ios'
        ? `maps://?q=${encodedQuery}&sll=${lat},${lng}`
        : `geo:${lat},${lng}?q=${encodedQuery}`,
    );
  },
};
