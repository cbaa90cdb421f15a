import Crop from 'lucide-react-native/icons/crop';
import { type ReactElement, useState } from 'react';
import { BackToCamera } from '@/components/camera/BackToCamera';
import { BlockList } from '@/components/camera/BlockList';
import { DarkStage, StageBar, StageRoom } from '@/components/camera/DarkStage';
import { PaintedBlock } from '@/components/camera/PaintedBlock';
import { NoTextFound, ReadingFailed, ReadingInProgress } from '@/components/camera/ReadingState';
import { ZoomablePhoto } from '@/components/camera/ZoomablePhoto';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetSurface } from '@/components/ui/Sheet';
import { cameraWording } from '@/constants/wording/camera';
import type { Photo } from '@/domain/framing';
import { lineHeights } from '@/domain/photoText';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { usePhotoReading } from '@/hooks/usePhotoReading';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { usePhoto } from '@/stores/photo';

const VIEWS = ['original', 'translated'] as const;

function Results({ photo }: { photo: Photo }): ReactElement {
  const words = useWording(cameraWording);
  const { crop } = usePhotoFlow();
  const reading = usePhotoReading();
  const [view, setView] = useState<(typeof VIEWS)[number]>('translated');
  const [chosen, setChosen] = useState<number | null>(null);
  const blocks = reading.status === 'success' ? reading.value.blocks : [];
  const heights = lineHeights(blocks);
  return (
    <DarkStage>
      <StageBar action={{ icon: Crop, label: words.crop, onPress: crop }}>
        {blocks.length > 0 && (
          <SegmentedControl
            tone="glass"
            label={words.show}
            options={VIEWS.map((value) => ({ value, label: words[value] }))}
            value={view}
            onChange={setView}
          />
        )}
      </StageBar>
      <StageRoom>
        {(room) => (
          <ZoomablePhoto photo={photo} room={room}>
            {(scale) =>
              blocks.map((block, place) => (
                <PaintedBlock
                  key={block.index}
                  block={block}
                  scale={scale}
                  lineHeight={heights[place]}
                  translated={view === 'translated'}
                  chosen={block.index === chosen}
                  onChoose={setChosen}
                />
              ))
            }
          </ZoomablePhoto>
        )}
      </StageRoom>
      <SheetSurface style={{ height: useShortScreen() ? '54%' : '48%' }}>
        {reading.status === 'loading' && <ReadingInProgress />}
        {reading.status === 'error' && <ReadingFailed code={reading.code} />}
        {reading.status === 'success' &&
          (blocks.length > 0 ? (
            <BlockList reply={reading.value} chosen={chosen} onChoose={setChosen} />
          ) : (
            <NoTextFound />
          ))}
      </SheetSurface>
    </DarkStage>
  );
}

export function PhotoScreen(): ReactElement {
  const photo = usePhoto((state) => state.framed);
  return photo ? <Results key={photo.uri} photo={photo} /> : <BackToCamera />;
}
