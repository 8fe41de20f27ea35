import { foldText } from './foldText';

/** A full stop after a short word, as in `Avda. Diagonal`, ends an abbreviation. */
export const SENTENCE_BOUNDARY =
  / (?<=(?:\p{L}{5}\.| [a-z\d]{3,4}\.|\d\w{2,3}\.|[£$€]\d{1,3}\.|[!?]) )(?=[\p{L}¡¿])/u;

const MAX_SENTENCE_LENGTH = 400;
const CURRENCY = '(?:[a-z]{0,2}[£$€]|eur|gbp|usd|chf)';
const SMALL_PRINT = new RegExp(
  [
    // Advertising
    String.raw`\b(from|ab|des|desde|da|a partir de|por|only|just) (only |nur |solo )?(${CURRENCY} ?\d|\d[\d.,]* ?${CURRENCY})`,
    String.raw`\b(book by|save up to|(sale|offer) ends|for travel|buchbar bis|jetzt buchen|you might also like)\b`,
    // Opening hours
    String.raw`\b(mon(day)?|mo(ntag)?|lun(di|es|edi)?|seg(unda)?)\.? ?(-|to|bis|au|al?) ?(fr|sa|su|so|ve|vi|sex|do|di)[a-z]*\b`,
    String.raw`\b(open|available) (daily|every day)|\btaglich von|\b(call|contact) cent(re|er)|\bservice client\b.*ouvert`,
    // Terms
    String.raw`\b(montreal|warsaw) convention|\bregulation \(?e[cu]\b|\b261/2004|\bliability\b`,
    String.raw`\b(registered (in|office)|all rights reserved|unsubscribe|handelsregister)\b`,
  ].join('|'),
);
const BOOKING_DETAIL = /check.?(in|out)\W/;

function isSmallPrint(sentence: string): boolean {
  const folded = foldText(sentence);
  return sentence.length <= MAX_SENTENCE_LENGTH && SMALL_PRINT.test(folded) && !BOOKING_DETAIL.test(folded);
}

/** Removes the advertising, opening hours and terms of `line`, whose cities and dates are not the booking's. */
export function removeSmallPrint(line: string): string {
  return line
    .split('  ')
    .map((cell) =>
      cell
        .split(SENTENCE_BOUNDARY)
        .filter((sentence) => !isSmallPrint(sentence))
        .join(' '),
    )
    .filter(Boolean)
    .join('  ');
}
