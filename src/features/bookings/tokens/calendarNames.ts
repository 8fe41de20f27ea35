import type { Day, Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { pt } from 'date-fns/locale/pt';

import { foldText } from '../text/foldText';

/** Folded name to month, 1 to 12. The initial entries are variants and misreadings that date-fns lacks. */
export const MONTH_BY_NAME = new Map(
  Object.entries({ janner: 1, mrz: 3, maerz: 3, jui: 7, ju1: 7, sept: 9, '0ct': 10, n0v: 11 }),
);

/** Folded name to weekday, with 0 for Sunday. */
export const WEEKDAY_BY_NAME = new Map(Object.entries({ tues: 2, weds: 3, thur: 4, thurs: 4 }));

function toName(localizedName: string): string {
  return foldText(localizedName).replace(/\.|-feira/, '');
}

for (const { localize } of [enUS, de, fr, es, pt, it]) {
  for (const width of ['abbreviated', 'wide'] as const) {
    for (let month = 0; month < 12; month += 1) {
      MONTH_BY_NAME.set(toName(localize.month(month as Month, { width })), month + 1);
    }
    for (let day = 0; day < 7; day += 1) {
      WEEKDAY_BY_NAME.set(toName(localize.day(day as Day, { width })), day);
    }
  }
}
