const MAX_DISPLAY_LENGTH = 100;
const LINK_PATTERN = /:\/\/|^\W?www\.|\.[a-z]{2,12}\//;
// What calendar apps and people write in place of, or next to, a meeting link.
const MEETING_WORDS = new Set(
  'call cisco discord facetime google hangouts huddle jitsi join link meet meeting microsoft ms online phone remote skype slack teams via video virtual webex webinar whatsapp zoom'.split(
    ' ',
  ),
);

function isPhysicalLocation(text: string): boolean {
  const words = text.toLowerCase().split(/[\s,.:()-]+/);
  return words.some((word) => word !== '' && !MEETING_WORDS.has(word));
}

/** Returns `location` on one line without its meeting links, which may hold passcodes. Empty if nothing else remains. */
export function extractPhysicalLocation(location: string): string {
  return location
    .split(/[;|\n]/)
    .map((part) =>
      part
        .split(/\s+/)
        .filter((word) => word !== '' && !LINK_PATTERN.test(word))
        .join(' ')
        .replace(/,$/, ''),
    )
    .filter(isPhysicalLocation)
    .join(', ');
}

/** Truncates the directions or dial-in details that some invitations put in their location. */
export function shortenLocation(location: string): string {
  const characters = [...location];
  return characters.length > MAX_DISPLAY_LENGTH
    ? `${characters.slice(0, MAX_DISPLAY_LENGTH).join('')}…`
    : location;
}
