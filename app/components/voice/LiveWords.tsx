import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Parrot } from '@/components/parrot/Parrot';
import { AppText } from '@/components/ui/AppText';
import { spacing, typography } from '@/constants/theme';
import { listeningWording } from '@/constants/wording/listening';
import { textOf } from '@/domain/listening/transcript';
import type { Session } from '@/domain/listening/types';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { stopListening } from '@/stores/listening';
import { RoundMic } from './RoundMic';
import { Waveform } from './Waveform';

/** The newest word of a guess is the likeliest to change, and is drawn fainter. */
function Heard({ session: { transcript, mic } }: { session: Session }): ReactElement {
  const text = textOf(transcript);
  const sureUpTo = transcript.partial ? text.lastIndexOf(' ') + 1 : text.length;
  return (
    <AppText variant="result" centered language={mic.language}>
      {text.slice(0, sureUpTo)}
      <AppText variant="result" color="quiet">
        {text.slice(sureUpTo)}
      </AppText>
    </AppText>
  );
}

/** The overlay's content while the mic is open. */
export function LiveWords({ session }: { session: Session }): ReactElement {
  const words = useWording(listeningWording);
  const scroller = useRef<ScrollView>(null);
  const ready = session.openedAt !== null;
  return (
    <View style={styles.content}>
      <Parrot pose="listening" size={useShortScreen() ? 76 : 124} />
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={styles.scroller}
        contentContainerStyle={styles.words}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        {textOf(session.transcript) ? (
          <Heard session={session} />
        ) : (
          <AppText variant="result" color="quiet" centered>
            {ready && words.speakNow}
          </AppText>
        )}
      </ScrollView>
      <Waveform />
      <View style={styles.stop}>
        <RoundMic listening label={words.stop} size={72} onPress={stopListening} />
      </View>
      <AppText aria-hidden variant="strong">
        {ready && session.held ? words.release : words.stop}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, alignItems: 'center', gap: spacing.tiny },
  // Three lines high from the start, so that Stop does not move as words come.
  scroller: { alignSelf: 'stretch', flexGrow: 0, height: typography.result.lineHeight * 3 },
  words: { flexGrow: 1, justifyContent: 'center' },
  stop: { marginTop: spacing.large, marginBottom: spacing.margin },
});
