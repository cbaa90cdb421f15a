import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { type ReactElement, useState } from 'react';
import { BackToCamera } from '@/components/camera/BackToCamera';
import { ButtonPair } from '@/components/camera/ButtonPair';
import { CropCanvas } from '@/components/camera/CropCanvas';
import { DarkStage, StageBar, StageRoom } from '@/components/camera/DarkStage';
import { AppText } from '@/components/ui/AppText';
import { SheetSurface } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { type Photo, turnClockwise } from '@/domain/framing';
import { useBusy } from '@/hooks/useBusy';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { useWording } from '@/hooks/useWording';
import { usePhoto } from '@/stores/photo';

function Cropping({ photo }: { photo: Photo }): ReactElement {
  const words = useWording(cameraWording);
  const [framing, setFraming] = useState(usePhoto((state) => state.framing));
  const { translate, retake } = usePhotoFlow();
  const translating = useBusy(() => translate(photo, framing));
  return (
    <DarkStage>
      <StageBar
        action={{ icon: RotateCwSquare, label: words.rotate, onPress: () => setFraming(turnClockwise) }}
      >
        <AppText role="heading" variant="heading" color="onBrand" maxFontSizeMultiplier={1.2}>
          {words.cropTitle}
        </AppText>
      </StageBar>
      <StageRoom>
        {(room) => <CropCanvas photo={photo} framing={framing} room={room} onChange={setFraming} />}
      </StageRoom>
      <SheetSurface>
        <AppText variant="caption" color="quiet" centered style={{ paddingVertical: spacing.tiny }}>
          {words.cropHint}
        </AppText>
        <ButtonPair
          lesser={{ label: words.retake, onPress: retake }}
          main={{ label: words.translate, ...translating }}
        />
      </SheetSurface>
    </DarkStage>
  );
}

export function CropScreen(): ReactElement {
  const photo = usePhoto((state) => state.original);
  return photo ? <Cropping key={photo.uri} photo={photo} /> : <BackToCamera />;
}
