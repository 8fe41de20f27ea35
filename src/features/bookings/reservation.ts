import { createLazyValue } from './createLazyValue';
import { findAddresses } from './fields/address';
import { findBusinessName, type NameRules } from './fields/businessName';
import { findConfirmationCandidates } from './fields/confirmation';
import { createVocabulary } from './text/phrases';
import { createMask, getTextBetween, type SourceText, type Span } from './text/sourceText';
import { type DateToken, findDates } from './tokens/dates';
import { type DateOptions, resolveDates } from './tokens/resolveDates';
import { assignRoles, UNRELATED_LABELS, type WithRole } from './tokens/roles';
import { findTimes, joinTimeWindows } from './tokens/times';
import type { Reservation } from './types';

type TimeRole = 'start' | 'doors';

const MAX_DATE_COUNT = 20;
const DATE_TO_TIME_GAP = /^,? (at|um|a|a las|as|alle( ore)?) $/;

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    start: `date, time, when, start, starts, begins, show, performance, entry, slot, kick off, datum,
      uhrzeit, wann, beginn, termin, zeitfenster, heure, horaire, début, séance, fecha, hora, horario,
      inicio, sesión, data, ora, orario, inizio`,
    doors: 'doors open|, einlass',
    unrelated: `${UNRELATED_LABELS}, open, opens, opening hours|times, closes, last entry|admission, arrive by,
      pickup|pick-up starts, öffnungszeiten, geöffnet, ouverture, ouvert, apertura, abierto, abertura,
      aberto, aperto`,
  }),
);

const getNameRules = createLazyValue<NameRules>(() => ({
  labels: createVocabulary({
    primary: `venue|restaurant name|, theatre, theater, cinema, museum, veranstaltungsort, spielstätte,
      établissement, restaurante, recinto, ristorante, teatro, museo`,
    secondary: `location, where, place, attraction, ort, wo, lieu, salle, lugar, dónde, local, onde, luogo,
      dove,
      locale, presso, activity|tour|experience name|, aktivität, activité, actividad, atividade, attività`,
  }),
  keywords:
    /(museum|theater|theatre|halle|haus|stube|keller)\b|\b(restaurante?|ristorante|trattoria|osteria|pizzeria|bistrot?|brasserie|cafe|bar|grill|kitchen|taverna?|taberna|tasca|cervejaria|teatro|opera|oper|philharmonie|arena|stadium|stadion|estadio|hall|cent(er|re)|gardens?|auditori(um|o)|palace|palais|palacio|palau|palazzo|castle|chateau|castillo|castelo|castello|schloss|abbey|cathedral|zoo|aquarium|caves|winery|tower|club|cinema|musee|museo|musei|museu|gallery|galleria|gallerie|spa)\b/,
}));

/** Returns the lines that hold only past dates, in a text that also holds an upcoming one. */
function findPurchaseLines(allDates: WithRole<DateToken, TimeRole>[], options: DateOptions): Set<number> {
  const dates = allDates.filter(({ role }) => role !== 'unrelated').slice(0, MAX_DATE_COUNT);
  const upcomingLines = dates
    .filter((date) => (resolveDates([date], dates, options)[0] ?? '') >= options.referenceDate)
    .map(({ line }) => line);
  const pastLines = dates.map(({ line }) => line).filter((line) => !upcomingLines.includes(line));
  return new Set(upcomingLines.length > 0 ? pastLines : []);
}

export function readReservation(source: SourceText, options: DateOptions): Reservation | null {
  const allDates = findDates(source, options.referenceDate);
  const allTimes = joinTimeWindows(source, findTimes(source, allDates));
  const tokens = assignRoles(source, getVocabulary(), { dates: allDates, times: allTimes });
  const purchaseLines = findPurchaseLines(tokens.dates, options);
  const isBooked = ({ role, line }: WithRole<Span, TimeRole>): boolean =>
    role !== 'unrelated' && !purchaseLines.has(line);
  const dates = tokens.dates.filter(isBooked);
  const bookedTimes = tokens.times.filter(isBooked);
  const times = bookedTimes.filter(({ role }) => role !== 'doors');

  const timeLines = new Set(times.map(({ line }) => line));
  const dateToken =
    dates.find(({ role }) => role === 'start') ??
    dates.find(({ line }) => timeLines.has(line) || timeLines.has(line + 1)) ??
    dates[0];
  const timeToken =
    times.find(({ role, line }) => role === 'start' && line === dateToken?.line) ??
    times.find((time) => dateToken && DATE_TO_TIME_GAP.test(getTextBetween(source, dateToken, time))) ??
    times.find(({ role }) => role === 'start') ??
    times.find(({ line }) => line >= (dateToken?.line ?? 0) - 1) ??
    times[0] ??
    bookedTimes[0];
  const [date] = resolveDates([dateToken], allDates, options);

  const claimed = [...allDates, ...allTimes];
  const confirmation = findConfirmationCandidates(source, claimed)[0]?.code;
  if (!date && !timeToken && !confirmation) return null;

  const tokenMask = createMask(source, claimed);
  const venue = findBusinessName(source, getNameRules(), {
    addresses: findAddresses(source, tokenMask),
    tokenMask,
    dateLine: dateToken?.line,
  });
  return { venue: venue?.text, date, time: timeToken?.time, confirmation };
}
