import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, type TextVariant, typography } from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Set on users' text and translations, so that a screen reader pronounces them. */
  language?: Language;
}

/** iOS reads the first prop and browsers the second. */
export function languageProps(language?: Language): { accessibilityLanguage?: string; lang?: string } {
  return { accessibilityLanguage: language, lang: language };
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  language,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...languageProps(language)}
      style={[typography[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
