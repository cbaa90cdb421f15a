import type { Language } from '@lorito/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Warnings } from '@/components/shared/Warnings';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Touchable } from '@/components/ui/Touchable';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { SpokenText } from '@/components/voice/SpokenText';
import { sizes, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { halfWording } from '@/constants/wording/conversation';
import { failureWording } from '@/constants/wording/failures';
import type { LiveTurn } from '@/domain/conversation';
import type { TranslatedText } from '@/domain/history';
import { resultSize } from '@/domain/textSize';
import { useColors } from '@/hooks/useTheme';
import { translateTurn } from '@/stores/conversation';
import { Bubble } from './Bubble';
import { Waiting } from './Waiting';

interface TurnRowProps {
  turn: LiveTurn;
  reader: Language;
  large: boolean;
  onCorrect: (turn: LiveTurn) => void;
}

function Said({ turn, onCorrect }: Pick<TurnRowProps, 'turn' | 'onCorrect'>): ReactElement {
  const { quiet } = useColors();
  const { text, language } = turn;
  return (
    <Touchable
      aria-label={`${halfWording[language].correct}: ${text}`}
      accessibilityLanguage={language}
      onPress={() => onCorrect(turn)}
      style={styles.said}
    >
      <Bubble>
        <AppText language={language} style={styles.text}>
          {text}
        </AppText>
        <View>
          <Pencil color={quiet} size={14} />
        </View>
      </Bubble>
    </Touchable>
  );
}

function Received({ translation, large }: { translation: TranslatedText; large: boolean }): ReactElement {
  const { bubble } = useColors();
  const { targetText: text, targetLang: language } = translation;
  return (
    <View style={styles.received}>
      <SpokenText
        text={text}
        language={language}
        variant={large ? 'result' : 'strong'}
        color={large ? 'text' : 'quiet'}
        style={[styles.text, large && resultSize(text)]}
      />
      <SpeakButton
        text={text}
        language={language}
        label={halfWording[language].replay}
        labelLanguage={language}
        color={`${language}Ink`}
        iconSize={20}
        style={large && { backgroundColor: bubble }}
      />
    </View>
  );
}

/** A turn as one half shows it: the reader's own words, or the other person's in translation. */
export const TurnRow = memo(function TurnRow({ turn, reader, large, onCorrect }: TurnRowProps) {
  const { translation, failure } = turn;
  const own = turn.language === reader;
  return (
    <>
      {own && <Said turn={turn} onCorrect={onCorrect} />}
      {!own && translation && <Received translation={translation} large={large} />}
      {!own && !translation && !failure && (
        <Waiting language={reader} message={halfWording[reader].translating} />
      )}
      <Warnings warnings={translation?.warnings} language={reader} />
      {failure && (
        <Banner
          {...(failure === 'offline' ? { icon: WifiOff } : { tone: 'danger' })}
          language={reader}
          message={failureWording[reader].request[failure].title}
          action={{ label: commonWording[reader].retry, onPress: () => translateTurn(turn) }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  said: { minHeight: sizes.touch, justifyContent: 'center' },
  received: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
  text: { flexShrink: 1 },
});
