import { type ReactNode, useState } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { useServices } from '../../../../services/DeviceServices';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { getFileKind, type ViewableFile } from '../../documentFiles';

interface FileThumbnailProps {
  file: ViewableFile;
  width: number;
  /** Drawn over the file. */
  children?: ReactNode;
}

/** A miniature in the proportions of an A4 page. */
export function FileThumbnail({ file, width, children }: FileThumbnailProps): ReactNode {
  const { PdfViewer } = useServices();
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const { uri } = file;

  function renderFile(): ReactNode {
    if (failedUri === uri) {
      return (
        <View style={styles.placeholder}>
          <Icon name="document-text-outline" size={width * 0.4} color="textMuted" />
        </View>
      );
    }
    if (getFileKind(file) === 'pdf') return <PdfViewer uri={uri} onError={() => setFailedUri(uri)} />;
    return <Image source={{ uri }} onError={() => setFailedUri(uri)} style={styles.image} />;
  }

  return (
    <View aria-hidden style={[styles.thumbnail, { width, height: Math.round(width * Math.SQRT2) }]}>
      {renderFile()}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  image: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
