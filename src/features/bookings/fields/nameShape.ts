import { getAirportNameTable } from '../airports/airports';
import { getCountryTable } from '../airports/countries';
import { createLazyValue } from '../createLazyValue';
import { isLabelText } from '../text/labelBlocks';
import { expandPhrases, toPhraseKey } from '../text/phrases';
import { MONTH_BY_NAME, WEEKDAY_BY_NAME } from '../tokens/calendarNames';

const MAX_WORD_COUNT = 11;

/** Words of headings, greetings and booking sites. */
const BOILERPLATE_WORDS = `
  book, booked, booking, bookings, reservation, reservations, reserved, reserva, reservas, itinerary, summary,
  details, detalles, detalhes, dettagli, receipt, invoice, voucher, policy, policies, rules, reviews, address,
  ticket, tickets, eintrittskarte, billet, billets, entrada, entradas, boleto, boletos, bilhete,
  bilhetes, ingresso, ingressos, biglietto, biglietti,
  check in|out, checkin, checkout, total, adult, adults, party of, table for, host, hosted, team, lda, ltda,
  double|twin|single|king|queen|standard|deluxe room|bed|suite,
  tasting|set|lunch|dinner menu, menu de| dégustation|degustación|degustação|degustazione, seating,
  you, your, we, ihr, ihre, dein, deine, sie, votre, vos, vous, tu, tus, sua, seu, tua, tuo,
  thank, thanks, dank, danke, merci, gracias, obrigado, obrigada, grazie,
  click, klicken, webansicht, browser, cliquez, clic, clique, clicca, offers, angebote, offres, ofertas,
  offerte, image, logo,
  regards, wishes, sincerely, grüße, grüßen, grüsse, cordialement, bientôt, équipe, saludos, saluti,
  airbnb, expedia, agoda, vrbo, hostelworld, hotels, bonvoy, honors, rewards, opentable, resy, thefork, quandoo,
  tock, sevenrooms, ticketmaster, eventbrite, eventim, getyourguide, viator, klook, tiqets, tripadvisor`;

/** Words that begin a button or a salutation, but may occur inside a name such as `Sea View Hotel`. */
const LEADING_WORDS = `
  add, back, calendar, change, contact, directions, done, download, get, help, manage, map, menu, modify, order,
  price, print, privacy, rated, reserve, see, sell, share, show, terms, transfer, my| trip|trips, upcoming,
  view, welcome,
  getting, find us, how to, web|online version, adresse, anfahrt, dirección, endereço, indirizzo,
  cómo llegar|chegar, come arrivare, comment, erwachsene, adulte, adulto, tarif, tarifa,
  sent, subject, fwd, dear, hi, hello, mr, mrs, ms, hallo, liebe, lieber, sehr, bonjour, hola, olá, ciao,
  gentile, inbox, messages, nachrichten, mensajes, mensagens, messaggi`;

const BOILERPLATE_STEM = /conf[ie]rm|bestatig|buchung|reservierung|prenotazion|informa|cancel/;
const COUNT =
  /\b(\d+ ?(x|nights?|guests?|people|person\w*|pessoas|adult\w*|erwachsene|rooms?)|(page|seite|pagina) \d+)\b/;
const MEAL_PLAN = /^(bed (and )?breakfast|room only|(half|full) board|all inclusive|breakfast included)$/;
const FIELD_CONTENT = /[:@€£$?#%]|\d{5}|20[23]\d|^\d{3,} |www\.|\.com\b/i;

const getBoilerplatePattern = createLazyValue(() => {
  const [anywhere, leading] = [BOILERPLATE_WORDS, LEADING_WORDS].map((list) => expandPhrases(list).join('|'));
  return new RegExp(String.raw`\b(${anywhere})\b|^(${leading})\b`);
});

export function isBoilerplate(text: string): boolean {
  const key = toPhraseKey(text);
  return [getBoilerplatePattern(), BOILERPLATE_STEM, COUNT, MEAL_PLAN].some((pattern) => pattern.test(key));
}

function isCityOrCountry(text: string): boolean {
  const key = toPhraseKey(text);
  const airports = getAirportNameTable().get(key) ?? [];
  return (
    airports.some(({ cityNameKeys }) => cityNameKeys.includes(key)) || Boolean(getCountryTable().get(key))
  );
}

/** Removes the end of `Lyric Theatre, London` and of `United Center - Chicago, Illinois`. */
export function removeCitySuffix(text: string): string {
  const suffix = /, ([^,]+)(,[^,]+)?$/.exec(text);
  const name = text.replace(/ [-·•] [^,\d]+(, [^,\d]+| \([A-Z]{2}\))$/, '');
  return name === text && suffix && isCityOrCountry(suffix[1] ?? '') ? text.slice(0, suffix.index) : name;
}

/** Removes the start of a tour's title such as `Rome: Colosseum Guided Tour`, which is not a label. */
function removeCityPrefix(title: string): string {
  const [, prefix = '', text = ''] = /^([^:]{3,30}): (\S+ \S+ .+)/.exec(title) ?? [];
  return prefix && isCityOrCountry(prefix) ? text : title;
}

/** Returns whether `title` can be the name of a hotel or a venue. */
export function canBeName(title: string): boolean {
  const text = removeCityPrefix(title);
  const isCapitalized = /^(\S+ ){0,2}\p{Lu}|^\p{Ll}+\p{Lu}/u.test(text) && /\p{L}{3}/u.test(text);
  if (!isCapitalized || text.split(' ').length > MAX_WORD_COUNT || FIELD_CONTENT.test(text)) return false;
  if ([MONTH_BY_NAME, WEEKDAY_BY_NAME].some((names) => names.has(toPhraseKey(text)))) return false;
  return !isBoilerplate(text) && !isLabelText(text) && !text.split(',').every(isCityOrCountry);
}
