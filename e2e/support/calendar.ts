import { expect, type Page } from '@playwright/test';

import { getButton, openTab } from './app';

export async function showCalendarView(page: Page, name: 'Month' | 'List') {
  await page.getByRole('radio', { name }).click();
}

/** Locates a day of the month view, whose accessible name lists its trips. */
export function getDayButton(page: Page, date: string) {
  const dateText = new Date(date).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  return getButton(page, new RegExp(`^\\w+day,? ${dateText}`));
}

/** Opens the Calendar tab and pages from the browser's current month to the month of `date`. */
export async function openCalendarMonth(page: Page, date: string) {
  await openTab(page, 'Calendar');
  const currentMonthIndex = await page.evaluate(() => new Date().getFullYear() * 12 + new Date().getMonth());
  const monthOffset = new Date(date).getUTCFullYear() * 12 + new Date(date).getUTCMonth() - currentMonthIndex;
  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await getButton(page, monthOffset > 0 ? 'Next month' : 'Previous month').click();
  }
  await expect(getDayButton(page, date)).toBeVisible();
}

/** Drags horizontally from the centre of the screen. A negative `distance` drags to the left. */
export async function dragMonthGrid(page: Page, distance: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distance, height / 2, { steps: 10 });
  await page.mouse.up();
}

export async function openCalendarImport(page: Page) {
  await getButton(page, 'New trip').click();
  await getButton(page, 'From calendar').click();
}
