export function EditDocumentScreen(): null {
  return null;
}
