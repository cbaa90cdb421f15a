import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { cameraWording } from '@/constants/wording/camera';
import { commonWording } from '@/constants/wording/common';
import { failureWording } from '@/constants/wording/failures';
import type { FailureCode } from '@/domain/failures';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { readPhoto } from '@/stores/photo';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ButtonPair } from './ButtonPair';

function Notice(props: EmptyStateProps): ReactElement {
  useAnnouncement(props.title);
  return (
    <ScrollView role="alert" tabIndex={0} contentContainerStyle={styles.notice}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

export function ReadingInProgress(): ReactElement {
  return (
    <Notice pose="idle" title={useWording(cameraWording).reading}>
      <ActivityIndicator aria-hidden size="large" color={useColors().brand} />
    </Notice>
  );
}

export function NoTextFound(): ReactElement {
  const words = useWording(cameraWording);
  const { crop, retake } = usePhotoFlow();
  return (
    <>
      <Notice pose="puzzled" title={words.noText} />
      <ButtonPair
        lesser={{ label: words.crop, onPress: crop }}
        main={{ label: words.retake, onPress: retake }}
      />
    </>
  );
}

export function ReadingFailed({ code }: { code: FailureCode }): ReactElement {
  const words = useWording(cameraWording);
  const { retry } = useWording(commonWording);
  const { title, hint } = useWording(failureWording).request[code];
  const { crop, retake } = usePhotoFlow();
  return (
    <>
      <Notice pose={code === 'offline' ? 'asleep' : 'puzzled'} title={title} hint={`${hint} ${words.kept}`} />
      <ButtonPair
        lesser={
          code === 'tooLong' ? { label: words.crop, onPress: crop } : { label: words.retake, onPress: retake }
        }
        main={{ icon: RotateCw, label: retry, onPress: () => void readPhoto() }}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { flexGrow: 1 } });
