import { countCharacters, type Language, LIMITS } from '@lorito/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { MicButton } from '@/components/voice/MicButton';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { sizes, spacing, typography } from '@/constants/theme';
import { translateWording } from '@/constants/wording/translate';
import { useTypingRoom } from '@/hooks/useTypingRoom';
import { useWording } from '@/hooks/useWording';
import { useDevice } from '@/stores/device';
import { useSettings } from '@/stores/settings';
import {
  clearInput,
  editInput,
  hasWords,
  pasteInput,
  submitInput,
  translateSpoken,
  useTranslate,
} from '@/stores/translate';

const MIC_SIZE = 52;

// Only these small parts follow the text itself, so a keystroke redraws nothing else.

function SourceField(props: TextFieldProps): ReactElement {
  const input = useTranslate((state) => state.input);
  return (
    <TextField
      multiline
      variant="input"
      textAlignVertical="top"
      value={input}
      onChangeText={editInput}
      {...props}
    />
  );
}

function Counter(): ReactElement {
  const words = useWording(translateWording);
  const count = useTranslate((state) => countCharacters(state.input));
  return (
    <AppText
      variant="caption"
      color={count < LIMITS.textCharacters ? 'quiet' : 'danger'}
      style={styles.counter}
    >
      {words.counter(count)}
    </AppText>
  );
}

function SpeakSource({ language }: { language: Language }): ReactElement | null {
  const words = useWording(translateWording);
  const text = useTranslate((state) => state.input.trim());
  return text ? (
    <SpeakButton text={text} language={language} label={words.speakOriginal} iconSize={22} />
  ) : null;
}

function submit(): void {
  Keyboard.dismiss();
  submitInput();
}

/** The input with its Translate button, which moves inside the card when the phone or its keyboard leaves little room. */
export function InputCard({ onTypingChange }: { onTypingChange: (typing: boolean) => void }): ReactElement {
  const words = useWording(translateWording);
  const language = useSettings((settings) => settings.lastPair.source);
  const empty = useTranslate((state) => state.input === '');
  const online = useDevice((device) => device.online);
  // After a failure, Retry takes the Translate button's job.
  const ready = useTranslate((state) => hasWords(state) && !state.failure) && online;
  const { ample, inputLines } = useTypingRoom();
  const lineHeight = typography.input.lineHeight * useWindowDimensions().fontScale;
  return (
    <>
      <Card style={styles.card}>
        <SourceField
          label={words.input}
          language={language}
          placeholder={words.placeholder[language]}
          onFocus={() => onTypingChange(true)}
          onBlur={() => onTypingChange(false)}
          style={[
            { minHeight: lineHeight * inputLines.least, maxHeight: lineHeight * inputLines.most },
            !empty && styles.besideClear,
          ]}
        />
        {!empty && <IconButton icon={X} label={words.clear} onPress={clearInput} style={styles.clear} />}
        <View style={styles.tools}>
          <Counter />
          <SpeakSource language={language} />
          {empty && <Chip icon={ClipboardPaste} label={words.paste} onPress={pasteInput} />}
          <MicButton
            language={language}
            variant={empty ? 'primary' : 'tinted'}
            size={ample ? MIC_SIZE : sizes.touch}
            onTranscript={translateSpoken}
          />
          {ready && !ample && (
            <IconButton icon={ArrowRight} variant="primary" label={words.translate} onPress={submit} />
          )}
        </View>
      </Card>
      {ready && ample && <Button label={words.translate} onPress={submit} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: spacing.gap, gap: spacing.small },
  besideClear: { marginRight: 30 },
  clear: { position: 'absolute', top: 5, right: 5 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
  },
  counter: { flexGrow: 1 },
});
