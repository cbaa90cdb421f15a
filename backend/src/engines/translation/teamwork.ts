import type { Candidate, Sentence, TranslationEngine } from './engine';

/** Judges the work of a model that cannot be told what is wanted. */
export interface Referee {
  /** Whether a translation has the sentence's placeholders, form of address, region and hints. */
  suits(sentence: Sentence, translation: string): boolean;
  /** How much the check finds wrong with its meaning. */
  harm(sentence: Sentence, candidate: Candidate): number;
}

/** More wide searches than this would keep one request waiting for seconds. */
export const MOST_SEARCHES = 8;

/**
 * Lets the better model write every sentence. Where that does not suit, it is asked for its other wordings, and
 * only then is the built-in model asked, which takes orders. Neither may win at a cost in meaning.
 */
export function teamUp(
  better: TranslationEngine,
  builtIn: TranslationEngine,
  referee: Referee,
): TranslationEngine {
  async function translate(sentences: Sentence[], signal?: AbortSignal): Promise<Candidate[]> {
    const drafts = (await better.translate(sentences, signal)).map((best, index) => ({
      sentence: sentences[index],
      best,
    }));
    const unsuited = new Set(drafts.filter(({ sentence, best }) => !referee.suits(sentence, best.text)));
    const secondOpinions = [
      (some: Sentence[]) => better.alternatives(some.slice(0, MOST_SEARCHES), signal),
      async (some: Sentence[]) => (await builtIn.translate(some, signal)).map((candidate) => [candidate]),
    ];
    for (const ask of secondOpinions) {
      const open = [...unsuited];
      (await ask(open.map(({ sentence }) => sentence))).forEach((candidates, index) => {
        const draft = open[index];
        const winner = candidates.find((candidate) => improves(draft.sentence, draft.best, candidate));
        if (!winner) return;
        draft.best = winner;
        unsuited.delete(draft);
      });
    }
    return drafts.map(({ best }) => best);
  }

  function improves(sentence: Sentence, first: Candidate, other: Candidate): boolean {
    return (
      referee.suits(sentence, other.text) && referee.harm(sentence, other) <= referee.harm(sentence, first)
    );
  }

  async function alternatives(sentences: Sentence[], signal?: AbortSignal): Promise<Candidate[][]> {
    return (await better.alternatives(sentences, signal)).map((candidates, index) => {
      const suiting = candidates.filter(({ text }) => referee.suits(sentences[index], text));
      return [...new Set([...suiting, ...candidates])];
    });
  }

  return {
    health: () => better.health(),
    waiting: () => better.waiting() + builtIn.waiting(),
    fits: (text) => builtIn.fits(text) && better.fits(text),
    translate,
    alternatives,
    async close() {
      await Promise.all([better.close(), builtIn.close()]);
    },
  };
}
