export function AddDocumentScreen(): null {
  return null;
}
