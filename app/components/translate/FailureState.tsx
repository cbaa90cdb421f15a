import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OfflineShortcuts } from '@/components/shared/OfflineShortcuts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { commonWording } from '@/constants/wording/common';
import { failureWording } from '@/constants/wording/failures';
import { translateWording } from '@/constants/wording/translate';
import type { FailureCode } from '@/domain/failures';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useTypingRoom } from '@/hooks/useTypingRoom';
import { useWording } from '@/hooks/useWording';
import { retryInput, useTranslate } from '@/stores/translate';

function useLittleRoom(): boolean {
  const short = useShortScreen();
  return useTypingRoom().cramped || short;
}

export function OfflineState(): ReactElement {
  const words = useWording(translateWording);
  if (useLittleRoom()) {
    return (
      <>
        <Banner tone="info" icon={WifiOff} message={words.offlineTitle} />
        <OfflineShortcuts />
      </>
    );
  }
  return (
    <EmptyState pose="asleep" title={words.offlineTitle} hint={words.offlineHint}>
      <OfflineShortcuts />
    </EmptyState>
  );
}

/** With little room it shrinks to a banner, so that the cause and Retry stay in view. */
export function FailureState({ code }: { code: FailureCode }): ReactElement {
  const { retry } = useWording(commonWording);
  const words = useWording(failureWording).request[code];
  const retrying = useTranslate((state) => state.status === 'loading');
  if (useLittleRoom()) {
    return (
      <>
        <Banner tone="danger" message={words.title} action={{ label: retry, onPress: retryInput }} />
        <OfflineShortcuts />
      </>
    );
  }
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState pose="puzzled" {...words}>
        <Button icon={RotateCw} label={retry} busy={retrying} onPress={retryInput} />
        <OfflineShortcuts />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
