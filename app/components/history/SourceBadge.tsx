import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import type { SourceType } from '@/domain/history';
import { themedStyles, useColors } from '@/hooks/useTheme';

const ICONS: Record<SourceType, LucideIcon> = {
  text: Keyboard,
  voice: Mic,
  camera: Camera,
  conversation: MessagesSquare,
};

/** Shows how an entry was made. */
export const SourceBadge = memo(function SourceBadge({ type }: { type: SourceType }): ReactElement {
  const Icon = ICONS[type];
  return (
    <View style={useStyles().badge}>
      <Icon color={useColors().accent} size={20} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  badge: { padding: 10, borderRadius: radius.small, backgroundColor: colors.peach },
}));
