import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { radius } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { PulseRings } from './PulseRings';

/** It stays at full strength under a finger that holds it. */
const STOP_LOOK = { icon: Square, iconSize: 24, solid: true, style: { opacity: 1 } };

interface RoundMicProps extends Omit<IconButtonProps, 'icon'> {
  /** Shows Stop, inside rings that follow the voice. */
  listening?: boolean;
  locked?: boolean;
}

export function RoundMic({ listening, locked, ...button }: RoundMicProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View>
      {listening && <PulseRings />}
      <IconButton icon={Mic} variant="primary" {...button} {...(listening && STOP_LOOK)} />
      {locked && (
        <View style={styles.lock}>
          <Lock color={colors.onToast} size={12} strokeWidth={2.75} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  lock: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: colors.toast,
    pointerEvents: 'none',
  },
}));
