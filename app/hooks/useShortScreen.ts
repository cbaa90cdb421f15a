import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN = 700;

export function useShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN;
}
