import { type ReactElement, useCallback } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { opacity, radius } from '@/constants/theme';
import { historyWording } from '@/constants/wording/history';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import type { Services } from '@/services';

/** A camera entry's photo, whole, over a blur of itself. Draws nothing if the file has gone. */
export function Thumbnail({ path }: { path: string }): ReactElement | null {
  const styles = useStyles();
  const { photo } = useWording(historyWording).detail;
  const { data: uri, problem } = useHistoryQuery(
    useCallback(({ thumbnails }: Services) => thumbnails.uriOf(path), [path]),
  );
  if (uri === null || problem) return null;
  return (
    <View accessibilityIgnoresInvertColors style={styles.frame}>
      {uri && (
        <>
          <Image source={{ uri }} blurRadius={20} style={[StyleSheet.absoluteFill, styles.blur]} />
          <Image
            accessible
            role="img"
            aria-label={photo}
            source={{ uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.line },
  blur: { opacity: opacity.dimmed },
}));
