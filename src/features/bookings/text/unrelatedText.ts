import { foldText } from './foldText';
import { isLabelText } from './labelBlocks';

/** A full stop after a short word, as in `Avda. Diagonal`, ends an abbreviation. */
export const SENTENCE_BOUNDARY =
  / (?<=(?:\p{L}{5}\.| [a-z\d]{3,4}\.|\d\w{2,3}\.|[£$€]\d{1,3}\.|[!?]) )(?=[\p{L}¡¿])/u;

const MAX_SENTENCE_LENGTH = 400;
const CURRENCY = '(?:[a-z]{0,2}[£$€]|eur|gbp|usd|chf)';
const UNRELATED_SENTENCE = new RegExp(
  [
    // Advertising
    String.raw`\b(from|ab|des|desde|da|a partir de|por|only|just) (only |nur |solo )?(${CURRENCY} ?\d|\d[\d.,]* ?${CURRENCY})`,
    String.raw`\b(book by|save up to|(sale|offer) ends|(?<!valid )for travel(?! authori)|(travel|fly) between|travel period|buchbar bis|jetzt buchen|reserva antes|reservez avant|prenota entro)\b`,
    // Opening hours
    String.raw`\b(mon(day)?|mo(ntag)?|lun(di|es|edi)?|seg(unda)?)\.? ?(-|to|bis|au|al?) ?(fr|sa|su|so|ve|vi|sex|do|di)[a-z]*\b`,
    String.raw`\b(open|available) (daily|every day)|\btaglich von|\b(call|contact) cent(re|er)|\bservice client\b.*ouvert`,
    // Terms
    String.raw`\b(montreal|warsaw) convention|\bregulation \(?e[cu]\b|\b261/2004|\bliability\b`,
    String.raw`\b(registered (in|office)|all rights reserved|unsubscribe|handelsregister)\b`,
    String.raw`\b(company (number|no|registration)|amtsgericht|siege social|domicilio social|sede legale)`,
    String.raw`\b(loi (du|n)|ley (organica|\d)|decreto|d\.? ?lgs|resolucao|verordnung|(reglement|reglamento|reg[ou]lamento) \(?(ue|ce))\b`,
    // Links to the web version
    String.raw`\b(trouble viewing|(in|a|your) (web )?browser|richtig angezeigt|s'affiche pas|no (ves|puedes ver)|nao consegue (ver|visualizar)|no navegador|non visualizzi)\b`,
  ].join('|'),
);
const RECOMMENDATION_HEADING =
  /^.{0,30}\b(also (like|liked|enjoy|booked|viewed)|recommended for you|similar (stays|hotels|properties|restaurants)|konnte (ihnen|dir|sie|dich) auch|(aimerez|pourriez) aussi|tambien te puede|tambem pode gostar|potrebbe(ro)? (anche )?(piacer|interessar))\D{0,30}$/;
const MAX_RECOMMENDATION_LINE_COUNT = 6;
const BOOKING_DETAIL = /check.?(in|out)\W/;

function isUnrelatedSentence(sentence: string): boolean {
  const folded = foldText(sentence);
  return (
    sentence.length <= MAX_SENTENCE_LENGTH && UNRELATED_SENTENCE.test(folded) && !BOOKING_DETAIL.test(folded)
  );
}

/** Removes the advertising, opening hours and terms of `line`, whose cities and dates are not the booking's. */
export function removeUnrelatedSentences(line: string): string {
  return line
    .split('  ')
    .map((cell) =>
      cell
        .split(SENTENCE_BOUNDARY)
        .filter((sentence) => !isUnrelatedSentence(sentence))
        .join(' '),
    )
    .filter(Boolean)
    .join('  ');
}

/** Removes each `You might also like` heading with the lines below it, up to the booking's next label. */
export function removeRecommendations(lines: string[]): string[] {
  let sectionEnd = 0;
  return lines.filter((line, index) => {
    if (RECOMMENDATION_HEADING.test(foldText(line))) sectionEnd = index + 1 + MAX_RECOMMENDATION_LINE_COUNT;
    else if (index < sectionEnd && isLabelText(line.split(/[:#]| {2}/, 1)[0] ?? '')) sectionEnd = index;
    return index >= sectionEnd;
  });
}
