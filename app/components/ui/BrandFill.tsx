import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BRAND_GRADIENT } from '@/constants/theme';

/** The orange gradient, behind whatever else its parent holds. */
export function BrandFill({ borderRadius }: { borderRadius: number }): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius, zIndex: -1 }]}
    />
  );
}
