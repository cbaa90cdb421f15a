import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import type { Size } from '@/domain/framing';
import { usePhotoFlow } from '@/hooks/usePhotoFlow';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

/** The ground of every screen that shows the camera or a photo, dark in both schemes. */
export function DarkStage({ children }: PropsWithChildren): ReactElement {
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.small) + spacing.tiny;
  const focused = useIsFocused();
  return (
    <View style={[useStyles().stage, { paddingTop }]}>
      {focused && <StatusBar style="light" />}
      {children}
    </View>
  );
}

export function StageBar({ action, children }: PropsWithChildren<{ action: IconButtonProps }>): ReactElement {
  const { back } = useWording(commonWording);
  return (
    <View style={useStyles().bar}>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        variant="glass"
        label={back}
        onPress={usePhotoFlow().back}
      />
      {children}
      <IconButton variant="glass" {...action} />
    </View>
  );
}

/** Takes the stage's free room, and centres what `children` draws for that size. */
export function StageRoom({ children }: { children: (room: Size) => ReactNode }): ReactElement {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      style={useStyles().room}
      // A browser reports a covered screen as having no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setRoom({ width: layout.width, height: layout.height })
      }
    >
      {room && children(room)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
  },
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginVertical: spacing.small,
  },
}));
