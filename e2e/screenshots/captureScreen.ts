import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const ANIMATION_DURATION_MS = 700;

async function emulatePhone(page: Page, { width, height, insets }: typeof LARGE_PHONE) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#dev-menu')
    .exclude('[data-stand-in]')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
    );
}

/** Writes the current screen to screenshots/ at both sizes and in both schemes, and checks it with axe. */
export async function captureScreen(page: Page, name: string) {
  for (const phone of [SMALL_PHONE, LARGE_PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS / 3);
      await page.screenshot({
        path: `screenshots/${name}.${phone.width}.${colorScheme}.png`,
        style: '#dev-menu { display: none !important }',
      });
      if (phone === LARGE_PHONE)
        expect.soft(await listSeriousViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
}
