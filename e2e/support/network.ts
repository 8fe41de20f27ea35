// Playwright's offline mode would also block the app's bundle, which a phone has installed. These
// helpers block only the API, so a page reload acts as a restart in airplane mode.

import { type Page } from '@playwright/test';

import { API_URL } from './addresses';

const API_PATTERN = `${API_URL}/**`;

function overrideOnlineState() {
  Object.defineProperty(navigator, 'onLine', {
    configurable: true,
    get: () => sessionStorage.getItem('connectivity') !== 'offline',
  });
}

function reportConnectivity(page: Page, connectivity: 'online' | 'offline') {
  return page.evaluate((eventName) => {
    sessionStorage.setItem('connectivity', eventName);
    window.dispatchEvent(new Event(eventName));
  }, connectivity);
}

/** Fails every API request while the device still reports a connection. */
export async function blockApi(page: Page) {
  await page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
}

export async function enableAirplaneMode(page: Page) {
  await blockApi(page);
  await page.addInitScript(overrideOnlineState);
  await page.evaluate(overrideOnlineState);
  await reportConnectivity(page, 'offline');
}

export async function disableAirplaneMode(page: Page) {
  await page.unroute(API_PATTERN);
  await reportConnectivity(page, 'online');
}

/**
 * Runs `startRequest`, and lets the server commit the next `method` request to `path` without the app
 * receiving the response. Resolves to the function that fails the request.
 */
export async function suspendResponse(
  page: Page,
  method: string,
  path: string,
  startRequest: () => Promise<void>,
) {
  let isIntercepted = false;
  let reportCommit: (abortRequest: () => Promise<void>) => void;
  const commit = new Promise<() => Promise<void>>((resolve) => (reportCommit = resolve));
  await page.route(API_URL + path, async (route) => {
    if (isIntercepted || route.request().method() !== method) return route.fallback();
    isIntercepted = true;
    await route.fetch();
    return reportCommit(() => route.abort('connectionreset'));
  });
  await startRequest();
  return commit;
}
