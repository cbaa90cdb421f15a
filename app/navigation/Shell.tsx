import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/CrashBoundary';
import { Column } from '@/components/ui/Column';
import { ToastHost } from '@/components/ui/ToastHost';
import { type Colors, palettes } from '@/constants/theme';
import { SchemeContext } from '@/hooks/useTheme';
import { linking } from './routes';

function navigationTheme(base: Theme, { background, card, text }: Colors): Theme {
  return { ...base, colors: { ...base.colors, background, card, text } };
}

const THEMES = {
  light: navigationTheme(DefaultTheme, palettes.light),
  dark: navigationTheme(DarkTheme, palettes.dark),
};

/** Everything that screens expect around them. */
export function Shell({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { background, line } = palettes[scheme];
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <Column role="main" style={{ overflow: 'hidden', boxShadow: `0 0 0 1px ${line}` }}>
              <CrashBoundary>
                <NavigationContainer
                  linking={linking}
                  theme={THEMES[scheme]}
                  documentTitle={{ enabled: false }}
                >
                  {children}
                </NavigationContainer>
              </CrashBoundary>
              <ToastHost />
            </Column>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
