import { unparse } from 'papaparse';
import { spreadsheetTime } from './dates';
import type { Translation } from './history';

/** Without it, Excel misreads accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's own pattern misses a formula that has a second line. */
const FORMULA = /^\s*[=+\-@＝＋－＠]/;

/** Each language keeps its column whichever way an entry went, so that the first two make a flash card. */
const COLUMNS: Record<string, (entry: Translation) => string> = {
  English: (entry) => (entry.sourceLang === 'en' ? entry.sourceText : entry.targetText),
  Español: (entry) => (entry.sourceLang === 'es' ? entry.sourceText : entry.targetText),
  Direction: ({ sourceLang, targetLang }) => `${sourceLang}-${targetLang}`,
  Type: ({ sourceType }) => sourceType,
  Starred: ({ starred }) => (starred ? 'yes' : 'no'),
  Date: ({ createdAt }) => spreadsheetTime(new Date(createdAt)),
};

export function historyCsv(entries: Translation[]): string {
  const data = entries.map((entry) => Object.values(COLUMNS).map((cell) => cell(entry)));
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: Object.keys(COLUMNS), data }, { quotes: true, escapeFormulae: FORMULA })
  );
}
