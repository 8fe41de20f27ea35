import { createVocabulary, findPhrases } from './phrases';
import type { SourceText } from './sourceText';
import { createLazyValue } from '../createLazyValue';

const getVocabulary = createLazyValue(() =>
  createVocabulary({
    english: 'the, your, you, and, to, from, for, flight, booking, number, time, guests, arrival, departure',
    other: `ihre, und, für, uhr, flug, datum, anreise, abflug, votre, vous, pour, vol, heure, arrivée,
      séjour, numéro, reserva, fecha, hora, vuelo, salida, llegada, código, voo, chegada, saída,
      prenotazione, volo, arrivo, partenza`,
  }),
);

/** Returns whether `source` is in one of the supported languages that never write the month first. */
export function isDayFirstLanguage(source: SourceText): boolean {
  const words = findPhrases(source.words, getVocabulary());
  return words.filter(({ value }) => value === 'other').length * 2 > words.length;
}
