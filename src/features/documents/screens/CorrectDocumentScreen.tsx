export function CorrectDocumentScreen(): null {
  return null;
}
