import type { TranslationDetail, Warning } from '@lorito/contract';
import { ambiguousDates } from './clean/dates';
import type { Context } from './context';
import { guessQuickly } from './language-guess';
import type { Finished } from './plan';
import type { Protected } from './protect/literals';

/** What a reply tells of one text besides its translation. A field with nothing to say is left out. */
export function detailOf(text: Protected, parts: Finished[], context: Context): TranslationDetail {
  const { dictionary, source, target } = context;
  const warnings = warningsOf(text, parts, context);
  const entries = dictionary?.lookUp(text.masked, source) ?? [];
  const inTarget = entries.length === 0 && guessQuickly(text.masked, dictionary?.knows) === target;
  return {
    ...(inTarget && { looksLike: target }),
    ...(warnings.length > 0 && { warnings }),
    ...(parts.some(({ formalityMatters }) => formalityMatters) && { formalityMatters: true }),
    ...(entries.length > 0 && { entries }),
  };
}

function warningsOf({ masked, unmask }: Protected, parts: Finished[], { source }: Context): Warning[] {
  // English speakers differ on which comes first, so the month that we chose is worth a look.
  const dates = source === 'en' ? ambiguousDates(masked) : [];
  const found = [
    ...parts.flatMap(({ warnings = [] }) => warnings),
    ...dates.map((excerpt): Warning => ({ kind: 'number', excerpt })),
  ];
  const distinct = new Map(found.map((warning) => [warning.kind + warning.excerpt, warning]));
  return [...distinct.values()].map(({ kind, excerpt }) => ({ kind, excerpt: unmask(excerpt) }));
}
