import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, radius, shadows, sizes, spacing } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { BrandFill } from './BrandFill';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { primary: 'onBrand', outline: 'accent', danger: 'danger', plain: 'quiet' } satisfies Record<
  string,
  ColorName
>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INK;
  icon?: LucideIcon;
  /** Shows a spinner in the icon's place. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  busy,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = useColors()[INK[variant]];
  return (
    <Touchable aria-label={label} aria-busy={busy} style={[styles.button, styles[variant], style]} {...rest}>
      {variant === 'primary' && <BrandFill borderRadius={radius.card} />}
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : Icon && <Icon color={ink} size={20} />}
      <AppText variant="button" color={INK[variant]} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.tiny,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
  primary: { boxShadow: shadows.glow },
  outline: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.brand },
  danger: { backgroundColor: colors.dangerSurface },
  plain: { minHeight: sizes.touch },
}));
