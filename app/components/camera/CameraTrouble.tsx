import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { cameraWording } from '@/constants/wording/camera';
import { commonWording } from '@/constants/wording/common';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { useWording } from '@/hooks/useWording';
import type { CameraAccess } from '@/services/camera/camera';
import { PermissionHelp } from '@/components/permissions/PermissionHelp';
import { OfflineBanner } from '@/components/shared/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function CameraTrouble({ cause }: { cause: Exclude<CameraAccess, 'granted'> }): ReactElement {
  const words = useWording(cameraWording);
  const { pick } = usePhotoFlow();
  const denied = cause === 'denied';
  return (
    <Screen header={<Header title={useWording(commonWording).tabs.Camera} />}>
      <OfflineBanner />
      <EmptyState pose="puzzled" {...words.trouble[cause]}>
        {denied && <PermissionHelp permission="camera" />}
        <Button
          variant={denied ? 'outline' : 'primary'}
          icon={ImageIcon}
          label={words.importPhoto}
          onPress={() => void pick('library')}
        />
        {!denied && (
          <Button
            variant="outline"
            icon={Camera}
            label={words.systemCamera}
            onPress={() => void pick('systemCamera')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
