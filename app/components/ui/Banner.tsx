import type { Language } from '@lorito/contract';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { type Action, TextButton } from './TextButton';

const LOOKS = {
  caution: { ink: 'caution', surface: 'cautionSurface' },
  danger: { ink: 'danger', surface: 'dangerSurface' },
  info: { ink: 'accent', surface: 'peach' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof LOOKS;
  icon?: LucideIcon;
  language?: Language;
  action?: Action;
}

export function Banner({
  message,
  tone = 'caution',
  icon: Icon = TriangleAlert,
  language,
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { ink, surface } = LOOKS[tone];
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[surface] }]}>
      <Icon color={colors[ink]} size={20} />
      <AppText variant="label" color={ink} language={language} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={ink} underlined />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gap,
    borderRadius: 14,
  },
  message: { flex: 1, paddingVertical: spacing.small },
});
