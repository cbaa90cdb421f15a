import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from '@/constants/theme';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { languageProps } from './AppText';

/** Fills a phone, and is a centred column on a tablet or a desktop. */
export function Column({ style, ...rest }: ViewProps): ReactElement {
  const language = useAppLanguage();
  return <View {...languageProps(language)} style={[styles.column, style]} {...rest} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', pointerEvents: 'box-none' },
});
