import { type DictionaryEntry, type Language, otherLanguage, type WordSense } from '@lorito/contract';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card, Divider } from '@/components/ui/Card';
import { SpeakButton } from '@/components/voice/SpeakButton';
import { radius, sizes, spacing } from '@/constants/theme';
import { dictionaryWording } from '@/constants/wording/dictionary';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { Dimmable } from './Dimmable';
import type { ResultProps } from './resultProps';

interface PartProps {
  /** The language of the headword. */
  source: Language;
  current: boolean;
}

function withArticle(word: string, article?: string): string {
  return article ? `${article} ${word}` : word;
}

function Sense({ sense, source, current }: PartProps & { sense: WordSense }): ReactElement {
  const styles = useStyles();
  const words = useWording(dictionaryWording);
  const reader = useAppLanguage();
  const target = otherLanguage(source);
  const word = withArticle(sense.translation, sense.article);
  const note = [sense.gender && words.genders[sense.gender], sense.label?.[reader]]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.sense}>
      <View style={styles.meaning}>
        <View style={styles.line}>
          <AppText variant="strong" language={target}>
            {word}
          </AppText>
          {note !== '' && (
            <AppText variant="caption" color="quiet">
              {note}
            </AppText>
          )}
          {sense.regions?.map((region) => (
            <AppText key={region} variant="small" color="accent" style={styles.region}>
              {words.regions[region]}
            </AppText>
          ))}
        </View>
        {sense.example && (
          <>
            <AppText variant="caption" color="quiet" language={source}>
              {sense.example[source]}
            </AppText>
            <AppText variant="caption" language={target}>
              {sense.example[target]}
            </AppText>
          </>
        )}
      </View>
      <SpeakButton
        text={word}
        language={target}
        label={words.speakWord(word)}
        iconSize={20}
        disabled={!current}
      />
    </View>
  );
}

function Entry({ entry, ...part }: PartProps & { entry: DictionaryEntry }): ReactElement {
  const styles = useStyles();
  const words = useWording(dictionaryWording);
  const reader = useAppLanguage();
  return (
    <Card style={styles.entry}>
      <View style={[styles.line, styles.headword]}>
        <AppText role="heading" aria-level={2} variant="strong" color="accent" language={part.source}>
          {withArticle(entry.headword, entry.article)}
        </AppText>
        <AppText variant="caption" color="quiet">
          {entry.gender ? words.nouns[entry.gender] : words.partsOfSpeech[entry.partOfSpeech]}
        </AppText>
      </View>
      {entry.falseFriend && (
        <View style={styles.falseFriend}>
          <Banner message={`${words.falseFriend}: ${entry.falseFriend[reader]}`} />
        </View>
      )}
      {entry.senses.map((sense, index) => (
        <Fragment key={index}>
          <Divider />
          <Sense sense={sense} {...part} />
        </Fragment>
      ))}
    </Card>
  );
}

/** The dictionary's meanings for a word or a set phrase, one card for each part of speech. */
export function WordCard({ result, current }: ResultProps): ReactElement | null {
  const styles = useStyles();
  const words = useWording(dictionaryWording);
  if (!result.entries?.length) return null;
  return (
    <Dimmable current={current} role="region" aria-label={words.title} style={styles.entries}>
      {result.entries.map((entry, index) => (
        <Entry key={index} entry={entry} source={result.sourceLang} current={current} />
      ))}
    </Dimmable>
  );
}

const useStyles = themedStyles((colors) => ({
  entries: { gap: spacing.gap },
  entry: { paddingVertical: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6, rowGap: 2 },
  headword: { paddingVertical: 11, columnGap: 10 },
  falseFriend: { paddingBottom: spacing.gap },
  sense: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.small,
  },
  meaning: { flex: 1, paddingVertical: 11, gap: 1 },
  region: {
    paddingHorizontal: spacing.small,
    paddingVertical: 2,
    borderRadius: radius.small,
    backgroundColor: colors.peach,
  },
}));
