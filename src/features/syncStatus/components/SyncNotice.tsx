import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { SyncSheet } from './SyncSheet';
import { Notice } from '../../../components/Notice';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, shadows } from '../../../theme/metrics';
import { describeSyncStatus } from '../describeSyncStatus';
import { type SyncStatus, useSyncStatus } from '../hooks/useSyncStatus';

const CLOCK_INTERVAL_MS = 20_000;

interface SyncNoticeProps {
  /** Adds an opaque background and a shadow, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Reports a bad connection, an expired session and unsynced changes. Renders nothing otherwise. */
export function SyncNotice({ isFloating = false, style }: SyncNoticeProps): ReactNode {
  const styles = useStyles();
  const status = useSyncStatus();
  const sheet = useDisclosure();
  return (
    <>
      {status && (
        <View style={[isFloating && styles.floating, style]}>
          <StatusNotice status={status} onOpenSheet={sheet.open} />
        </View>
      )}
      <SyncSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

function StatusNotice({ status, onOpenSheet }: { status: SyncStatus; onOpenSheet: () => void }): ReactNode {
  const navigation = useNavigation();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  function getPressHandler(): (() => void) | undefined {
    if (status.isExpired) return () => navigation.navigate('SignIn');
    return status.waitingCount + status.refusedCount > 0 ? onOpenSheet : undefined;
  }

  return <Notice {...describeSyncStatus(status, nowMs)} onPress={getPressHandler()} />;
}

const useStyles = createStylesHook((colors) => ({
  floating: { borderRadius: radii.input, backgroundColor: colors.surface, boxShadow: shadows.small },
}));
