/** The viewer fills its parent. */
export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}
