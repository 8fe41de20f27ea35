import { createLazyValue } from './createLazyValue';
import { findAddresses } from './fields/address';
import { findBusinessName, type NameRules } from './fields/businessName';
import { findConfirmationCandidates } from './fields/confirmation';
import { createVocabulary } from './text/phrases';
import { createMask, type SourceText } from './text/sourceText';
import { findDates } from './tokens/dates';
import { resolveDates } from './tokens/resolveDates';
import { assignRoles, UNRELATED_LABELS } from './tokens/roles';
import { findTimes, joinTimeWindows } from './tokens/times';
import type { ParseOptions, Reservation } from './types';

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    start: `date, time, when, start, starts, begins, show, performance, entry, slot, kick off, datum,
      uhrzeit, wann, beginn, termin, zeitfenster, heure, horaire, début, séance, fecha, hora, horario,
      inicio, sesión, data, ora, orario, inizio`,
    unrelated: `${UNRELATED_LABELS}, doors, open, opens, opening hours|times, closes, last entry|admission, arrive by,
      einlass, öffnungszeiten, geöffnet, ouverture, ouvert, apertura, abierto, abertura, aberto, aperto`,
  }),
);

const getNameRules = createLazyValue<NameRules>(() => ({
  labels: createVocabulary({
    primary: `venue|restaurant name|, theatre, theater, cinema, museum, veranstaltungsort, spielstätte,
      établissement, restaurante, recinto, ristorante, teatro, museo`,
    secondary:
      'location, where, place, attraction, ort, wo, lieu, lugar, dónde, local, onde, luogo, dove, locale, sede',
  }),
  keywords:
    /(museum|theater|halle|haus|stube|keller)\b|\b(restaurante?|ristorante|trattoria|osteria|pizzeria|bistrot?|brasserie|cafe|bar|grill|kitchen|taverna?|taberna|tasca|cervejaria|theatre|teatro|opera|oper|philharmonie|arena|stadium|stadion|estadio|hall|cent(er|re)|gardens?|auditori(um|o)|palace|palais|palacio|palau|palazzo|tower|club|cinema|musee|museo|musei|museu|gallery|galleria|gallerie|spa)\b/,
}));

export function readReservation(source: SourceText, options: ParseOptions): Reservation | null {
  const allDates = findDates(source, options.referenceDate);
  const allTimes = joinTimeWindows(source, findTimes(source, allDates));
  const tokens = assignRoles(source, getVocabulary(), { dates: allDates, times: allTimes });
  const dates = tokens.dates.filter(({ role }) => role !== 'unrelated');
  const times = tokens.times.filter(({ role }) => role !== 'unrelated');

  const timeLines = new Set(times.map(({ line }) => line));
  const dateToken =
    dates.find(({ role }) => role === 'start') ??
    dates.find(({ line }) => timeLines.has(line) || timeLines.has(line + 1)) ??
    dates[0];
  const timeToken =
    times.find(({ role }) => role === 'start') ??
    times.find(({ line }) => line >= (dateToken?.line ?? 0) - 1) ??
    times[0];
  const [date] = resolveDates([dateToken], allDates, options);

  const claimed = [...allDates, ...allTimes];
  const confirmation = findConfirmationCandidates(source, claimed)[0]?.code;
  if (!date && !timeToken && !confirmation) return null;

  const tokenMask = createMask(source, claimed);
  const venue = findBusinessName(source, getNameRules(), findAddresses(source, tokenMask), tokenMask);
  return { venue: venue?.text, date, time: timeToken?.time, confirmation };
}
