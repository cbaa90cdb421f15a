import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radius, shadows, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { PeekingParrot } from './PeekingParrot';
import type { TabParams } from './routes';

const ICONS: Record<keyof TabParams, LucideIcon> = {
  Translate: Languages,
  Camera,
  Conversation: MessagesSquare,
  History: RotateCcwClock,
};

/** iOS ignores the roles of a tab and its list. This older name has VoiceOver call them tabs. */
const TAB_LIST = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const words = useWording(commonWording);
  return (
    <View style={styles.place}>
      <PeekingParrot tab={state.index} tabCount={state.routes.length} />
      <View {...TAB_LIST} style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.small) }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const Icon = ICONS[name];
          const selected = index === state.index;
          const ink = selected ? 'accent' : 'quiet';
          const open = (): void => {
            const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected && !press.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Touchable key={route.key} role="tab" aria-selected={selected} onPress={open} style={styles.tab}>
              <Icon color={colors[ink]} size={26} />
              <AppText
                variant="small"
                color={ink}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {words.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The screen runs on under the round corners.
  place: { marginTop: -radius.sheet },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.gap,
    paddingBottom: spacing.tiny,
    borderRadius: radius.sheet,
  },
}));
