import { createLazyValue } from './createLazyValue';
import { findAddresses } from './fields/address';
import { findBusinessName, type NameRules } from './fields/businessName';
import { findConfirmationCandidates } from './fields/confirmation';
import { findCoordinates } from './fields/coordinates';
import { findNightCount } from './fields/nightCount';
import { createVocabulary } from './text/phrases';
import { createMask, getTextBefore, getTextBetween, sortSpans, type SourceText } from './text/sourceText';
import { type DateToken, findDateRange, findDates } from './tokens/dates';
import { type DateOptions, resolveDates } from './tokens/resolveDates';
import { assignRoles, type LabeledTokens, UNRELATED_LABELS } from './tokens/roles';
import { findTimes, joinTimeWindows, type TimeToken } from './tokens/times';
import type { HotelBooking } from './types';
import { addDays } from '../../utils/dates';

type StayRole = 'checkIn' | 'checkOut' | 'amenity' | 'mealPlan';
type StayTokens = LabeledTokens<StayRole>;

const DATE_TO_TIME_GAP = /^\D{0,30}$/;
const TRANSFER_WORD = /\b(flight|pick.?up|transfer|flug|vuelo|voo|volo)\b/;
const EARLIEST_TIME_PREFIX =
  /\b(from|after|ab|des|iniciam? as|partir d[ea]s?( las)?|desde las|dalle( ore)?) $/;
const LATEST_TIME_PREFIX =
  /\b(until|till|by|before|bis|jusqu'a|avant|hasta las|ate( as)?|entro le|fino alle) $/;

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    checkIn: `check|checking in, checkin, arrival, arrive, arrives, arriving, expecting you, anreise,
      anreisedatum, anreisetag, ankunft, arrivée, entrada, llegada, chegada, arrivo, arrivals, arrivées,
      start date`,
    checkOut: `check|checking out, checkout, departure, depart, departs, departing, leaving, abreise,
      abreisedatum, abreisetag, salida, saída, partida, partenza, departures, end date`,
    unrelated: `${UNRELATED_LABELS}, early|late|online check-in|check-out|checkout|arrival,
      estimated|expected time-of| arrival`,
    // These label times only: `a room with breakfast from 13 to 20 May` gives the stay.
    amenity: `breakfast, reception, frühstück, rezeption, petit déjeuner, desayuno,
      recepción, pequeno almoço, café da manhã, colazione`,
    // These describe the room, so a time in the next cell is not the time of breakfast.
    mealPlan: `with breakfast, mit frühstück, avec petit déjeuner, con desayuno|colazione,
      com pequeno-almoço|café-da-manhã`,
  }),
);

const getNameRules = createLazyValue<NameRules>(() => ({
  labels: createVocabulary({
    primary: `hotel|property|accommodation|hostel|listing name|, hotelname, unterkunft, objekt, hébergement,
      établissement, alojamiento, establecimiento, alojamento, hospedagem, propriedade, struttura, albergo`,
    secondary: `hotel|property|accommodation details|information, your hotel|accommodation,
      supplier, leistungsträger, prestataire,
      proveedor, fornecedor, fornitore`,
  }),
  keywords:
    /hotel\b|\b(hostel|hostal|inn|resort|lodge|motel|suites|apartments?|apartamentos?|appartements?|guest ?house|house|b&b|residenc[ey]|camping|residenza|villas?|casa|riad|ryokan|pension|gasthof|gasthaus|ferienwohnung|ferienhaus|chalet|cottage|gite|auberge|maison|albergo|locanda|agriturismo|palazzo|pousada|posada|parador|quinta|marriott|hilton|hyatt|sheraton|westin|radisson|ibis|mercure|sofitel|scandic|melia)\b/,
}));

/** Returns the first two unlabelled dates in adjacent cells. */
function findDatePair(source: SourceText, dates: StayTokens['dates']): DateToken[] | undefined {
  const index = dates.findIndex((first, firstIndex) => {
    const second = dates[firstIndex + 1];
    return second && !first.role && !second.role && getTextBetween(source, first, second) === '  ';
  });
  return index < 0 ? undefined : dates.slice(index, index + 2);
}

/** Prefers a check-in date that its check-out date follows directly: the terms mention single ones. */
function findStayDates(source: SourceText, tokens: StayTokens): (DateToken | undefined)[] {
  const dates = tokens.dates.filter(({ role }) => role !== 'unrelated');
  const pairIndex = dates.findIndex(
    ({ role }, index) => role === 'checkIn' && dates[index + 1]?.role === 'checkOut',
  );
  if (pairIndex >= 0) return dates.slice(pairIndex, pairIndex + 2);

  const checkIn = dates.find(({ role }) => role === 'checkIn');
  const checkOut = dates.find(({ role }) => role === 'checkOut');
  if (checkIn && checkOut) return [checkIn, checkOut];
  const distinctDates = [...new Map(dates.map((date) => [`${date.month}-${date.day}`, date])).values()];
  const isOnlyPair = distinctDates.length === 2 && !checkIn && dates[0] !== checkOut;
  const isOnlyDate = distinctDates.length === 1 && !checkOut && findNightCount(source) !== undefined;
  return (
    findDateRange(source, dates) ??
    findDatePair(source, dates) ??
    (isOnlyPair || isOnlyDate ? distinctDates : [checkIn, checkOut])
  );
}

/** Shares the role between a date and the time that follows it, when only one of them has a label. */
function shareRoles(source: SourceText, { dates, times }: StayTokens): void {
  sortSpans([...dates, ...times]).forEach((time, index, tokens) => {
    const date = tokens[index - 1];
    if (time.kind !== 'time' || date?.kind !== 'date') return;
    if (!DATE_TO_TIME_GAP.test(getTextBetween(source, date, time))) return;
    time.role ??= date.role;
    if (tokens[index - 2]?.line !== date.line && time.role !== 'unrelated') date.role ??= time.role;
  });
}

/** Finds `yours from 14:00, and to be vacated by 11:00`: an afternoon time followed by a morning one. */
function findUnlabeledTimes(source: SourceText, { times }: StayTokens): TimeToken[] {
  const index = times.findIndex((first, firstIndex) => {
    const second = times[firstIndex + 1];
    if (!second || second.line > first.line + 1) return false;
    if ([first, second].some(({ role }) => role === 'unrelated' || role === 'amenity')) return false;
    return (
      first.time >= '12:00' &&
      second.time >= '09:00' &&
      second.time <= '12:00' &&
      (first.role === 'checkIn' || EARLIEST_TIME_PREFIX.test(getTextBefore(source, first)))
    );
  });
  return index < 0 ? [] : times.slice(index, index + 2);
}

function findStayTimes(
  source: SourceText,
  tokens: StayTokens,
): Pick<HotelBooking, 'checkInTime' | 'checkOutTime'> {
  const [earliestTime, latestTime] = findUnlabeledTimes(source, tokens);
  const checkIn =
    tokens.times.find(
      (time) =>
        time.role === 'checkIn' &&
        ![LATEST_TIME_PREFIX, TRANSFER_WORD].some((pattern) => pattern.test(getTextBefore(source, time))),
    ) ?? earliestTime;
  const checkOut =
    tokens.times.find(
      (time) =>
        time.role === 'checkOut' && (time.endTime ?? !EARLIEST_TIME_PREFIX.test(getTextBefore(source, time))),
    ) ?? latestTime;
  return { checkInTime: checkIn?.time, checkOutTime: checkOut?.endTime ?? checkOut?.time };
}

export function readHotelBooking(source: SourceText, options: DateOptions): HotelBooking | null {
  const dates = findDates(source, options.referenceDate);
  const times = joinTimeWindows(source, findTimes(source, dates));
  const tokens = assignRoles(source, getVocabulary(), { dates, times });
  shareRoles(source, tokens);
  const claimed = [...dates, ...times];
  const tokenMask = createMask(source, claimed);

  const stayDates = findStayDates(source, tokens);
  const [checkInDate, printedCheckOutDate] = resolveDates(stayDates, dates, options);
  const nightCount = findNightCount(source);
  const checkOutDate =
    printedCheckOutDate ?? (checkInDate && nightCount ? addDays(checkInDate, nightCount) : undefined);
  const confirmation = findConfirmationCandidates(source, claimed)[0]?.code;
  if (!checkInDate && !checkOutDate && !confirmation) return null;

  const addresses = findAddresses(source, tokenMask);
  const name = findBusinessName(source, getNameRules(), {
    addresses,
    tokenMask,
    dateLine: stayDates[0]?.line,
  });
  const address = addresses.find(({ cells }) => name && cells[0]?.line === name.line + 1) ?? addresses[0];
  return {
    name: name?.text,
    address: address?.text,
    ...findCoordinates(source.text),
    checkInDate,
    checkOutDate: checkInDate && checkOutDate && checkOutDate < checkInDate ? undefined : checkOutDate,
    ...findStayTimes(source, tokens),
    confirmation,
  };
}
