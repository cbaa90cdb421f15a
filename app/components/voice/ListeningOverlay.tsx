import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Motion } from '@/components/ui/Motion';
import { SheetHeading, SheetSurface } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { listeningWording } from '@/constants/wording/listening';
import type { Session } from '@/domain/listening/types';
import { useBackToClose } from '@/hooks/useBackToClose';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { cancelListening, stopListening, useListening } from '@/stores/listening';
import { ListeningTrouble } from './ListeningTrouble';
import { LiveWords } from './LiveWords';
import { OVERLAY_MIC_ID } from './MicButton';

function ListeningSheet({ session, children }: PropsWithChildren<{ session: Session | null }>): ReactElement {
  const styles = useStyles();
  const words = useWording(listeningWording);
  const { cancel, close } = useWording(commonWording);
  const paddingTop = useSafeAreaInsets().top + spacing.large;
  const progress =
    session && (session.openedAt === null ? words.starting : words.listeningIn[session.mic.language]);
  useBackToClose(true, cancelListening);
  return (
    <Motion
      role="dialog"
      aria-modal
      // A View does not pass aria-modal on to iOS.
      accessibilityViewIsModal
      aria-label={words.mic}
      from={{ opacity: 0 }}
      to={{ opacity: 1 }}
      onAccessibilityEscape={cancelListening}
      style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop }]}
    >
      {/* A stray tap outside keeps the words: only Cancel drops them. */}
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={session ? stopListening : cancelListening}
        style={StyleSheet.absoluteFill}
      />
      <SheetSurface>
        <SheetHeading
          title={progress ?? words.mic}
          closeLabel={session ? cancel : close}
          onClose={cancelListening}
        />
        {children}
      </SheetSurface>
    </Motion>
  );
}

/** Draws voice input over its children. It is no system modal, since opening one would end a hold on the mic. */
export function ListeningOverlay({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const session = useListening(({ session }) =>
    session?.mic.id === OVERLAY_MIC_ID && session.wanted !== 'nothing' ? session : null,
  );
  const trouble = useListening(({ trouble }) => (trouble?.mic.id === OVERLAY_MIC_ID ? trouble : null));
  const content = session ? <LiveWords session={session} /> : trouble && <ListeningTrouble {...trouble} />;
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        importantForAccessibility={content ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        {children}
      </View>
      {content && <ListeningSheet session={session}>{content}</ListeningSheet>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { justifyContent: 'flex-end', backgroundColor: colors.scrim },
}));
