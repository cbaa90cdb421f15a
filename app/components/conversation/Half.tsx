import type { Language } from '@lorito/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, languageProps } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import type { Side } from '@/domain/history';
import { useShortScreen } from '@/hooks/useShortScreen';
import { themedStyles } from '@/hooks/useTheme';
import { useTurnEditor } from '@/hooks/useTurnEditor';
import { useConversation } from '@/stores/conversation';
import { HalfControls } from './HalfControls';
import { HalfTranscript } from './HalfTranscript';
import { TurnSheet } from './TurnSheet';

/** One person's half, all in their language. The top one faces the person opposite. */
export function Half({ language, side }: { language: Language; side: Side }): ReactElement {
  const styles = useStyles();
  const editor = useTurnEditor(language);
  const name = commonWording[language].languages[language];
  const underWay = useConversation(({ turns }) => turns.length > 0);
  const cramped = useShortScreen() && underWay;
  return (
    <View
      role="region"
      aria-label={name}
      {...languageProps(language)}
      style={[styles.half, styles[language], side === 'top' && styles.turned]}
    >
      {!cramped && (
        <AppText
          variant="captionStrong"
          color={`${language}Ink`}
          language={language}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </AppText>
      )}
      <HalfTranscript language={language} onCorrect={editor.open} />
      <HalfControls language={language} onType={() => editor.open('new')} />
      <TurnSheet language={language} editor={editor} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  half: { flex: 1, borderRadius: 26, overflow: 'hidden' },
  en: { backgroundColor: colors.enSurface },
  es: { backgroundColor: colors.esSurface },
  turned: { transform: [{ rotate: '180deg' }] },
  name: {
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.margin,
    marginBottom: -spacing.tiny,
    zIndex: 1,
  },
}));
