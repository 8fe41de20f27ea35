import { type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import { useAppTheme } from '../../theme/theme';
import { type PdfViewerProps } from '../pdfViewer';

const FIT_WIDTH = 0;
const MAX_SCALE = 6;

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      renderActivityIndicator={() => <ActivityIndicator color={colors.link} />}
      onError={onError}
      style={{ flex: 1, backgroundColor: colors.background }}
    />
  );
}
