import { type Language, otherLanguage } from '@lorito/contract';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ALL_PHRASES, PHRASEBOOK, type Topic, TOPICS } from '@/constants/phrasebook';
import { sizes } from '@/constants/theme';
import { createPhraseSearch, intoRows, type Phrase } from '@/domain/phrases';
import { useSettings } from '@/stores/settings';

/** Any narrower, or with larger text, two columns would break long Spanish words. */
const TWO_COLUMN_WIDTH = 360;

const findPhrases = createPhraseSearch(ALL_PHRASES);

export interface Phrasebook {
  rows: Phrase[][];
  /** Null during a search, which covers every topic. */
  topic: Topic | null;
  chooseTopic: (topic: Topic) => void;
  search: string;
  setSearch: (search: string) => void;
  source: Language;
  swap: () => void;
}

export function usePhrasebook(): Phrasebook {
  const [chosenTopic, setChosenTopic] = useState(TOPICS[0]);
  const [search, setSearch] = useState('');
  const [source, setSource] = useState(() => useSettings.getState().lastPair.source);
  const { width, fontScale } = useWindowDimensions();

  const columns = Math.min(width, sizes.column) / fontScale < TWO_COLUMN_WIDTH ? 1 : 2;
  const topic = search.trim() === '' ? chosenTopic : null;
  const rows = useMemo(
    () => intoRows(topic ? PHRASEBOOK[topic].phrases : findPhrases(search), columns),
    [topic, search, columns],
  );

  function chooseTopic(next: Topic): void {
    setChosenTopic(next);
    setSearch('');
  }

  return { rows, topic, chooseTopic, search, setSearch, source, swap: () => setSource(otherLanguage) };
}
