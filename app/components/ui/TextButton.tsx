import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  underlined?: boolean;
}

/** A small action that reads like a link. */
export function TextButton({
  label,
  icon: Icon,
  color = 'accent',
  underlined,
  style,
  ...rest
}: TextButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      {Icon && <Icon color={colors[color]} size={17} />}
      <AppText variant="label" color={color} style={[styles.label, underlined && styles.underlined]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
