const LINK_PATTERN = /\/i\/([a-z0-9]{10})/i;
const TYPED_CODE_PATTERN = /^[a-z0-9]{10}$/i;
// In a sentence, only upper case and the server's alphabet distinguish a code from a ten-letter word.
const EMBEDDED_CODE_PATTERN = /\b[2-9A-HJKMNP-Z]{10}\b/;
const SEPARATOR_PATTERN = /[\s\u200b-\u2015-]/g;

/** Returns the invite code in `text`: a typed code, an invite link, or a message that contains either. */
export function parseInviteCode(text: string): string | null {
  const compactText = text.replace(SEPARATOR_PATTERN, '');
  const code =
    LINK_PATTERN.exec(compactText)?.[1] ??
    TYPED_CODE_PATTERN.exec(compactText)?.[0] ??
    EMBEDDED_CODE_PATTERN.exec(text)?.[0];
  return code?.toUpperCase() ?? null;
}
