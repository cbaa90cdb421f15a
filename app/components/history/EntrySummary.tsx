import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { historyWording, SHORT_DIRECTIONS } from '@/constants/wording/history';
import { formatDate } from '@/domain/dates';
import type { Translation } from '@/domain/history';
import type { HistoryView } from '@/domain/historyList';
import { type Excerpt, excerptOf } from '@/domain/search';
import { useAppLanguage } from '@/hooks/useAppLanguage';
import { themedStyles } from '@/hooks/useTheme';
import { useWording } from '@/hooks/useWording';
import { SourceBadge } from './SourceBadge';

function Line({
  excerpt: [before, match, after],
  ...rest
}: AppTextProps & { excerpt: Excerpt }): ReactElement {
  const styles = useStyles();
  return (
    <AppText numberOfLines={1} {...rest}>
      {before}
      {match !== '' && <Text style={styles.match}>{match}</Text>}
      {after}
    </AppText>
  );
}

interface EntrySummaryProps extends HistoryView, Omit<TouchableProps, 'children'> {
  entry: Translation;
}

/** An entry in three lines, with what was searched for marked. */
export function EntrySummary({ entry, filter, search, style, ...rest }: EntrySummaryProps): ReactElement {
  const styles = useStyles();
  const words = useWording(historyWording);
  const language = useAppLanguage();
  const source = excerptOf(entry.sourceText, search);
  const target = excerptOf(entry.targetText, search);
  // Starred entries have no day headings.
  const when = formatDate(new Date(entry.createdAt), filter === 'starred' ? 'shortDay' : 'time', language);
  const doubt = entry.warnings.length > 0 ? ` · ${words.doubtful}` : '';
  const facts = `${SHORT_DIRECTIONS[entry.sourceLang]} · ${when}`;
  // What is written comes first, for voice control. Then what the arrow and the badge mean.
  const written = [source.join(''), target.join(''), facts + doubt];
  const name = [...written, words.directions[entry.sourceLang], words.filters[entry.sourceType]];
  return (
    <Touchable aria-label={name.join(', ')} style={[styles.summary, style]} {...rest}>
      <SourceBadge type={entry.sourceType} />
      <View style={styles.lines}>
        <Line excerpt={source} variant="caption" color="quiet" language={entry.sourceLang} />
        <Line excerpt={target} variant="strong" language={entry.targetLang} />
        <AppText variant="small" color="quiet" style={styles.facts}>
          {facts}
          {doubt !== '' && <Text style={styles.doubt}>{doubt}</Text>}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.margin,
    paddingVertical: 11,
  },
  lines: { flex: 1 },
  match: { color: colors.text, backgroundColor: colors.highlight, borderRadius: 4 },
  facts: { marginTop: 1 },
  doubt: { color: colors.accent },
}));
