import { expect, type Page, test } from '@playwright/test';

import { fillNewTrip, getButton, openAppAs } from './support/app';
import { getDayButton, openCalendarMonth, showCalendarView } from './support/calendar';
import { getNextYear } from './support/dates';
import { createMember, listOwnTrips } from './support/members';

const TIME_ZONES = ['Pacific/Auckland', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

async function expectFormDates(page: Page) {
  await expect(getButton(page, /^Start date:/)).toHaveAccessibleName(/ 3 Jun/);
  await expect(getButton(page, /^End date:/)).toHaveAccessibleName(/ 6 Jun/);
}

for (const timezoneId of TIME_ZONES) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('Lisbon 3–6 June keeps its dates when saved twice', async ({ page }) => {
      const year = getNextYear('06-03');
      const dates = { startDate: `${year}-06-03`, endDate: `${year}-06-06` };
      const member = await createMember('Maya Lindqvist');
      await openAppAs(page, member);

      await fillNewTrip(page, 'Lisbon', dates.startDate, dates.endDate);
      await expectFormDates(page);
      await getButton(page, 'Save trip').click();
      await getButton(page, 'Edit trip').click();
      await expectFormDates(page);
      await page.getByRole('textbox', { name: 'Title' }).fill('Sardine season');
      await getButton(page, 'Save trip').click();
      await getButton(page, 'Back').click();

      await expect.poll(() => listOwnTrips(member)).toMatchObject([{ title: 'Sardine season', ...dates }]);
      await openCalendarMonth(page, dates.startDate);
      await expect(getButton(page, /, You · Lisbon$/)).toHaveText(['3', '4', '5', '6']);
      await expect(getDayButton(page, dates.startDate)).toHaveText('3');
      await showCalendarView(page, 'List');
      await expect(getButton(page, /^Sardine season/)).toHaveAccessibleName(/ 3–6 Jun.* 4 day trip/);
    });
  });
}
