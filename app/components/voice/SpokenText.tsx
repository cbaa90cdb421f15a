import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { themedStyles } from '@/hooks/useTheme';
import { isReading, useSpeech } from '@/stores/speech';

interface SpokenTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  language: Language;
}

/** Text that highlights each word as it is read aloud. */
export function SpokenText({ text, language, ...rest }: SpokenTextProps): ReactElement {
  const styles = useStyles();
  const word = useSpeech((speech) => (isReading(speech, text, language) ? speech.word : null));
  return (
    // Busy, or a live region around it would be announced again at each word.
    <AppText language={language} aria-busy={word !== null} {...rest}>
      {word ? (
        <>
          {text.slice(0, word.start)}
          <Text style={styles.word}>{text.slice(word.start, word.end)}</Text>
          {text.slice(word.end)}
        </>
      ) : (
        text
      )}
    </AppText>
  );
}

const useStyles = themedStyles((colors) => ({
  word: { color: colors.text, backgroundColor: colors.highlight, borderRadius: 6 },
}));
