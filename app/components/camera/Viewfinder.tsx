import { CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, shadows, spacing, TAB_BAR_CLEARANCE } from '@/constants/theme';
import { cameraWording } from '@/constants/wording/camera';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { useShutter } from '@/hooks/useShutter';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { OfflineBanner } from '@/components/shared/OfflineBanner';
import { AppText } from '@/components/ui/AppText';
import { BrandFill } from '@/components/ui/BrandFill';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { PairPill } from './PairPill';

const SHUTTER = 80;
const SIDE_BUTTON = 54;

export function Viewfinder({
  onStarted,
  onFailed,
}: {
  onStarted: () => void;
  onFailed: () => void;
}): ReactElement {
  const styles = useStyles();
  const words = useWording(cameraWording);
  const { frameRef, cameraRef, onCameraReady, ready, shoot } = useShutter(onStarted);
  const { pick } = usePhotoFlow();
  const [torch, setTorch] = useState(false);
  return (
    <>
      <View ref={frameRef} aria-hidden style={StyleSheet.absoluteFill}>
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={torch}
          responsiveOrientationWhenOrientationLocked
          onCameraReady={onCameraReady}
          onMountError={onFailed}
          style={styles.fill}
        />
      </View>
      <View style={styles.controls}>
        <PairPill />
        <OfflineBanner />
        <View style={styles.hint}>
          <AppText variant="chip" color="onBrand" centered>
            {words.hint}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <IconButton
            icon={ImageIcon}
            variant="glass"
            size={SIDE_BUTTON}
            label={words.importPhoto}
            onPress={() => void pick('library')}
          />
          <Touchable aria-label={words.shutter} disabled={!ready} onPress={shoot} style={styles.shutter}>
            <View style={styles.fill}>
              <BrandFill borderRadius={SHUTTER / 2} />
            </View>
          </Touchable>
          <IconButton
            icon={Flashlight}
            role="switch"
            aria-checked={torch}
            variant={torch ? 'card' : 'glass'}
            size={SIDE_BUTTON}
            label={words.torch}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  controls: {
    flex: 1,
    gap: spacing.margin,
    paddingHorizontal: spacing.margin,
    paddingBottom: TAB_BAR_CLEARANCE + spacing.tiny,
  },
  hint: {
    alignSelf: 'center',
    marginTop: 'auto',
    paddingHorizontal: spacing.gap,
    paddingVertical: 6,
    borderRadius: radius.field,
    backgroundColor: colors.glass,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutter: {
    width: SHUTTER,
    height: SHUTTER,
    padding: 4,
    borderRadius: radius.round,
    borderWidth: 5,
    borderColor: colors.onBrand,
    backgroundColor: colors.glass,
    boxShadow: shadows.floating,
  },
}));
