import type { Language } from '@lorito/contract';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { type TextVariant, typography } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { languageProps } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  language?: Language;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type and colours. Its parent draws the box. */
export function TextField({
  label,
  variant = 'body',
  language,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      {...languageProps(language)}
      placeholderTextColor={colors.quiet}
      cursorColor={colors.brand}
      style={[typography[variant], styles.input, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: { color: colors.text, padding: 0, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
}));
