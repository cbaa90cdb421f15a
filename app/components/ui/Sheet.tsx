import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Motion } from './Motion';
import { Overlay, type OverlayProps } from './Overlay';

/** The panel alone, for a sheet that is part of its screen. */
export function SheetSurface({ style, children, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.margin);
  return (
    <Motion
      from={{ translateY: 48 }}
      to={{ translateY: 0 }}
      style={[styles.surface, { paddingBottom }, style]}
      {...rest}
    >
      <View style={styles.grip} />
      {children}
    </Motion>
  );
}

interface SheetHeadingProps extends Pick<OverlayProps, 'title' | 'onClose'> {
  closeLabel?: string;
}

export function SheetHeading({ title, closeLabel, onClose }: SheetHeadingProps): ReactElement {
  const styles = useStyles();
  const words = useWording(commonWording);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="strong" color="accent" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label={closeLabel ?? words.close} onPress={() => onClose()} />
    </View>
  );
}

interface SheetProps extends OverlayProps, SheetHeadingProps {
  /** Stays in view under the content, which scrolls. */
  footer?: ReactNode;
}

export function Sheet({ children, footer, closeLabel, ...overlay }: SheetProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.large;
  return (
    <Overlay {...overlay} toastAt={footer ? 'top' : 'bottom'} style={[styles.place, { paddingTop }]}>
      <SheetSurface>
        <SheetHeading title={overlay.title} closeLabel={closeLabel} onClose={overlay.onClose} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </SheetSurface>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { justifyContent: 'flex-end' },
  surface: {
    flexShrink: 1,
    paddingHorizontal: spacing.margin,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  grip: {
    alignSelf: 'center',
    width: 42,
    height: 5,
    marginTop: 10,
    marginBottom: spacing.tiny,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.small },
  title: { flex: 1 },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.margin },
  content: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
}));
