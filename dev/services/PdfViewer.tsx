export function PdfViewer(): null {
  return null;
}
