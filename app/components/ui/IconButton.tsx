import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, radius, shadows, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { BrandFill } from './BrandFill';
import { Touchable, type TouchableProps } from './Touchable';

export type IconButtonVariant = 'plain' | 'tinted' | 'card' | 'primary' | 'glass';

const LOOKS: Record<IconButtonVariant, { ink: ColorName; surface?: ColorName }> = {
  plain: { ink: 'quiet' },
  tinted: { ink: 'accent', surface: 'peach' },
  card: { ink: 'accent', surface: 'card' },
  primary: { ink: 'onBrand' },
  glass: { ink: 'onBrand', surface: 'glass' },
};

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: IconButtonVariant;
  size?: number;
  iconSize?: number;
  color?: ColorName;
  fill?: ColorName;
  /** Fills the icon with its own colour. */
  solid?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  size = sizes.touch,
  iconSize = Math.round(size * (variant === 'plain' ? 0.54 : 0.47)),
  color = LOOKS[variant].ink,
  solid,
  fill = solid ? color : undefined,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { surface } = LOOKS[variant];
  const shape = { width: size, height: size, backgroundColor: surface && colors[surface] };
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, shape, variant === 'primary' && styles.glow, style]}
      {...rest}
    >
      {variant === 'primary' && <BrandFill borderRadius={size / 2} />}
      <Icon color={colors[color]} fill={fill ? colors[fill] : 'none'} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  glow: { boxShadow: shadows.glow },
});
