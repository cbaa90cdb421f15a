import { otherLanguage } from '@lorito/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Warnings } from '@/components/shared/Warnings';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SpokenText } from '@/components/voice/SpokenText';
import { radius, sizes, spacing } from '@/constants/theme';
import { commonWording } from '@/constants/wording/common';
import { translateWording } from '@/constants/wording/translate';
import { isLongResult, resultSize } from '@/domain/textSize';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { useTypingRoom } from '@/hooks/useTypingRoom';
import { useWording } from '@/hooks/useWording';
import { useSettings } from '@/stores/settings';
import { chooseFormality, useTranslate } from '@/stores/translate';
import { BackCheck } from './BackCheck';
import { Dimmable } from './Dimmable';
import { ResultActions } from './ResultActions';
import type { ResultProps } from './resultProps';

const FORMALITIES = [
  { value: 'informal', label: 'tú' },
  { value: 'formal', label: 'usted' },
] as const;

function Heading({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  const { languages } = useWording(commonWording);
  const words = useWording(translateWording);
  const language = useTranslate((state) => state.result?.targetLang ?? otherLanguage(state.inputLang));
  const loading = useTranslate((state) => state.status === 'loading');
  return (
    <View style={styles.heading}>
      <AppText variant="captionStrong" color="quiet">
        {languages[language]}
      </AppText>
      <View style={styles.progress}>
        {loading && <ActivityIndicator aria-label={words.translating} color={accent} />}
      </View>
      {children}
    </View>
  );
}

/** Holds the result's place until the first one arrives. */
export function PendingCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card tone="peach" aria-busy style={styles.card}>
      <Heading />
      <View style={styles.line} />
      <View style={[styles.line, styles.shortLine]} />
    </Card>
  );
}

export function ResultCard({ result, current }: ResultProps): ReactElement {
  const styles = useStyles();
  const words = useWording(translateWording);
  const formality = useSettings((settings) => settings.formality);
  const { cramped } = useTypingRoom();
  const long = isLongResult(result.targetText);
  // Under a long text its warnings and actions would be screens away. Over a keyboard there is room only for the text.
  const actionsFirst = long && !cramped;
  const backCheck = !result.entries?.length && <BackCheck result={result} current={current} />;
  const text = (
    <Dimmable
      current={current}
      role="status"
      aria-busy={!current}
      style={[styles.part, actionsFirst && styles.underActions]}
    >
      <SpokenText
        text={result.targetText}
        language={result.targetLang}
        variant={long ? 'body' : 'result'}
        selectable
        style={resultSize(result.targetText)}
      />
    </Dimmable>
  );
  return (
    <Card tone="peach" role="region" aria-label={words.translation} style={styles.card}>
      <Heading>
        {result.formalityMatters && (
          <SegmentedControl
            label={words.formality}
            options={FORMALITIES}
            value={formality}
            disabled={!current}
            onChange={chooseFormality}
          />
        )}
      </Heading>
      {!actionsFirst && text}
      {result.warnings.length > 0 && (
        <Dimmable current={current} style={styles.part}>
          <Warnings warnings={result.warnings} />
        </Dimmable>
      )}
      {!actionsFirst && backCheck}
      <ResultActions result={result} current={current} />
      {actionsFirst && text}
      {actionsFirst && backCheck}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingTop: spacing.small },
  heading: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.small,
  },
  progress: { flex: 1, alignItems: 'flex-start' },
  part: { paddingBottom: spacing.gap },
  underActions: { paddingTop: spacing.margin },
  line: { height: 20, marginVertical: 6, borderRadius: radius.round, backgroundColor: colors.deepPeach },
  shortLine: { width: '55%' },
}));
