import { type SystemService } from '../../src/services/system';

/** Browser dialogs stand in for the share sheet and for other apps. */
export const system: SystemService = {
  subscribeToConnectivity(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },

  async shareText(message) {
    window.prompt('Share', message);
  },

  async shareFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: '' }).click();
  },

  openSettings: async () => window.alert('A phone opens Settings here. Change permissions in the Dev menu.'),

  async openUrl(url) {
    window.prompt('A phone opens this address', url);
  },

  openMaps: async (query) => window.alert(`A phone opens its maps app at: ${query}`),
};
