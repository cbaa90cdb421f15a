import { otherLanguage } from '@lorito/contract';
import type { Candidate, Sentence, TranslationEngine } from '../../engines/translation/engine';
import { read, type Reading } from '../check/reading';
import type { Resources } from '../context';
import { bestOf, harmOf, judge, type Attempt } from './attempt';
import { doubtOf } from './doubts';
import { appendLostPlaceholders, cutLoop } from './mend';
import { rewordingsOf } from './rewordings';

interface Job {
  sentence: Sentence;
  source: Reading;
  attempt(candidate: Candidate): Attempt;
  best: Attempt;
}

/** How much of one request is repaired, in characters of its source. A repair costs up to six translations. */
export const REPAIR_BUDGET = 500;

/** Translates and checks each sentence, and tries again on those that fail. Calls the engine three times at most. */
export async function translateAndRepair(
  { engine, ...references }: Resources,
  sentences: Sentence[],
  signal?: AbortSignal,
): Promise<Attempt[]> {
  const candidates = await engine.translate(sentences, signal);
  const jobs = sentences.map((sentence, index): Job => {
    const source = read(sentence.text, otherLanguage(sentence.target));
    const attempt = (candidate: Candidate): Attempt => {
      const judged = judge(source, sentence.hints ?? [], candidate);
      return { ...judged, doubt: doubtOf(sentence, source, judged.text, references) };
    };
    return { sentence, source, attempt, best: attempt(candidates[index]) };
  });
  const chosen = withinBudget(jobs.filter(fails));
  for (const repair of [searchWider, reword]) {
    const failing = chosen.filter(fails);
    if (failing.length > 0) await repair(engine, failing, signal);
  }
  return jobs.map(settle);
}

function fails({ best }: Job): boolean {
  return harmOf(best) > 0;
}

/** The worst first, so that a dose is repaired before a clumsy repetition. */
function withinBudget(jobs: Job[]): Job[] {
  let spent = 0;
  return jobs
    .toSorted((a, b) => harmOf(b.best) - harmOf(a.best))
    .filter(({ sentence }, index) => (spent += sentence.text.length) <= REPAIR_BUDGET || index === 0);
}

async function searchWider(engine: TranslationEngine, jobs: Job[], signal?: AbortSignal): Promise<void> {
  const alternatives = await engine.alternatives(
    jobs.map(({ sentence }) => sentence),
    signal,
  );
  jobs.forEach((job, index) => {
    job.best = bestOf([job.best, ...alternatives[index].map(job.attempt)]);
  });
}

async function reword(engine: TranslationEngine, jobs: Job[], signal?: AbortSignal): Promise<void> {
  const tries = jobs
    .flatMap((job) => rewordingsOf(job.source, job.best.faults).map((rewording) => ({ job, ...rewording })))
    .filter(({ texts }) => texts.every((text) => engine.fits(text)));
  if (tries.length === 0) return;
  const candidates = await engine.translate(
    tries.flatMap(({ job: { sentence }, texts }) =>
      texts.map((text) => ({
        ...sentence,
        text,
        hints: sentence.hints?.filter(({ term }) => text.includes(term)),
      })),
    ),
    signal,
  );
  for (const { job, texts, assemble } of tries) {
    const parts = candidates.splice(0, texts.length);
    const whole = {
      text: assemble(parts.map(({ text }) => text)),
      finished: parts.every(({ finished }) => finished),
    };
    job.best = bestOf([job.best, job.attempt(whole)]);
  }
}

/** What could not be repaired keeps its faults, but loses no link and does not fill the screen with a loop. */
function settle({ source, best }: Job): Attempt {
  if (best.faults.length === 0) return best;
  const text = best.faults.some(({ kind }) => kind === 'repeated') ? cutLoop(best.text) : best.text;
  return { ...best, text: /[\p{L}\d]/u.test(text) ? appendLostPlaceholders(source.text, text) : source.text };
}
