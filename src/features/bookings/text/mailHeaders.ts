import { splitWords } from './foldText';

const SENDER_HEADER = /^[>*\t ]*(?:from|von|de|da) ?:([^@<[\r\n]{2,80})[<[]([^\s@]{1,80})@/gim;
const ADDRESS_HEADER = /^(from|to|cc|reply-to|von|an|de|à|a|para|pour|da) ?:.*@/i;
const SUBJECT_HEADER = /^(subject|betreff|objet|sujet|asunto|assunto|oggetto) ?:/i;
const MAIL_HEADER =
  /^(from|to|cc|reply-to|date|sent|von|an|datum|gesendet|de|à|pour|envoyé|para|fecha|enviad[oa]( el| em)?|data|da|a|inviato) ?:.{0,150}$/i;
const HEADER_BLOCK_LENGTH = 4;
const REPLY_HEADER = /\b(wrote|schrieb.{0,80}|a écrit|escribió|escreveu|ha scritto) ?:$/i;
const FORWARD_HEADER =
  /^.{0,20}((forwarded|original) message|(weitergeleitete|ursprüngliche)n? Nachricht|(message|mensaje|mensagem|messaggio) (transféré|réexpédié|d'origine|reenviado|(re)?encaminhada|inoltrato|original))/i;

/** `From:` and `Date:` also label itineraries, so they are headers only beside an address or subject. */
export function isMailHeader(line: string, index: number, lines: string[]): boolean {
  if (!MAIL_HEADER.test(line)) return REPLY_HEADER.test(line) || FORWARD_HEADER.test(line);
  return [-1, 1].some((direction) => {
    for (let distance = 0; distance <= HEADER_BLOCK_LENGTH; distance += 1) {
      const neighbor = lines[index + direction * distance] ?? '';
      if (ADDRESS_HEADER.test(neighbor) || SUBJECT_HEADER.test(neighbor)) return true;
      if (!MAIL_HEADER.test(neighbor)) break;
    }
    return false;
  });
}

/** A person's address begins with the first name: `Marta Suárez <marta@example.com>`. */
function isPerson(name: string, localPart: string): boolean {
  const words = splitWords(name);
  return words.length > 1 && words[0] === splitWords(localPart)[0];
}

/** Returns the companies that the `From:` headers name. In a forwarded message, the original sender is last. */
export function findSenderNames(rawText: string): string[] {
  return [...rawText.matchAll(SENDER_HEADER)].flatMap(([, displayName = '', localPart = '']) => {
    const name = displayName.replace(/["*]/g, '').trim().normalize('NFKC');
    return isPerson(name, localPart) ? [] : [name];
  });
}
