import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, palettes } from '@/constants/theme';

/** The root follows the system once, so that each piece of text need not. */
export const SchemeContext = createContext<keyof typeof palettes>('light');

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)];
}

/** Makes a hook that gives the style sheet for the current scheme. Both sheets are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
