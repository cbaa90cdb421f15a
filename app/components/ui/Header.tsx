import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, sizes, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { useWording } from '@/hooks/useWording';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  color?: ColorName;
  onBack?: () => void;
  /** Icon buttons for the right-hand end. */
  children?: ReactNode;
}

export function Header({ title, color, onBack, children }: HeaderProps): ReactElement {
  const words = useWording(commonWording);
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          iconSize={28}
          color="text"
          label={words.back}
          onPress={() => onBack()}
          style={styles.back}
        />
      )}
      <AppText role="heading" variant="title" color={color} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The orange title over a group of cards. */
export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="label" color="accent">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.margin,
    paddingRight: spacing.small,
  },
  back: { marginLeft: -spacing.gap },
  title: { flex: 1 },
});
