import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PdfViewerProps } from '../../src/services/pdfViewer';

// The browser's viewer cannot zoom out below 25%, so a thumbnail is drawn at this width and scaled down.
const MIN_FRAME_WIDTH = 220;

/** The browser's viewer reports no errors, so a missing trailer or an encryption entry stands in for them. */
async function isDisplayable(uri: string): Promise<boolean> {
  const content = await (await fetch(uri)).text();
  return content.includes('%%EOF') && !content.includes('/Encrypt');
}

export function PdfViewer({ uri, onError }: PdfViewerProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const reportError = useEffectEvent(onError);
  const frameWidth = Math.max(size.width, MIN_FRAME_WIDTH);
  const scale = size.width / frameWidth;

  useEffect(() => {
    void isDisplayable(uri).then((isValid) => isValid || reportError());
  }, [uri]);

  return (
    <View style={styles.viewer} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          data-stand-in
          title="PDF document"
          src={`${uri}#toolbar=0&navpanes=0&view=FitH`}
          width={frameWidth}
          height={size.height / scale}
          style={{ position: 'absolute', border: 0, scale: String(scale), transformOrigin: 'top left' }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1, overflow: 'hidden' } });
