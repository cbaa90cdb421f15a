import type { Language } from '@lorito/contract';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, sizes } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  language?: Language;
  /** Given, true or false, it makes the chip one choice among several. */
  selected?: boolean;
}

export function Chip({ label, icon: Icon, language, selected, style, ...rest }: ChipProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = selected ? 'onBrand' : 'accent';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      accessibilityLanguage={language}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {Icon && <Icon color={colors[ink]} size={17} />}
        <AppText variant="chip" color={ink} language={language} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.peachLine,
    backgroundColor: colors.peach,
  },
  selected: { backgroundColor: colors.selected, borderColor: colors.selected },
  label: { flexShrink: 1 },
}));
