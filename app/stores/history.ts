import { create } from 'zustand';
import { commonWording } from '@/constants/wording/common';
import { failureWording } from '@/constants/wording/failures';
import { type StorageProblem, storageProblemOf } from '@/domain/failures';
import type { TranslationDraft } from '@/domain/history';
import { type Services, services } from '@/services';
import { wordsOf } from './device';
import { changeSettings, useSettings } from './settings';
import { incidents } from './signals';
import { showToast } from './toast';

type Change<Result> = (services: Services) => Promise<Result>;
type ProblemTest = (problem: StorageProblem) => boolean;

/** Goes up after each change to the history, so that whatever shows it reads again. */
export const useHistoryRevision = create(() => ({ revision: 0 }));

export function historyChanged(): void {
  useHistoryRevision.setState(({ revision }) => ({ revision: revision + 1 }));
}

/** Every write goes through here. A failure is told to the user, unless `alreadyShown`, and gives null. */
export async function changeHistory<Result>(
  change: Change<Result>,
  alreadyShown?: ProblemTest,
): Promise<Result | null> {
  try {
    const result = await change(services());
    historyChanged();
    return result;
  } catch (error) {
    const problem = storageProblemOf(error);
    incidents.emit('storage');
    if (!alreadyShown?.(problem)) showToast(wordsOf(failureWording).storage[problem]);
    return null;
  }
}

/** A change that stores new words: with Save history off it is skipped, and gives null. */
export async function addToHistory<Result>(
  change: Change<Result>,
  alreadyShown?: ProblemTest,
): Promise<Result | null> {
  return useSettings.getState().saveHistory ? changeHistory(change, alreadyShown) : null;
}

/** For a save that the user asked for: runs it now or, with Save history off, offers "Turn on and save". */
export function whenSavingAllowed(save: () => unknown): void {
  if (useSettings.getState().saveHistory) return void save();
  const words = wordsOf(commonWording);
  const turnOnAndSave = (): void => {
    changeSettings({ saveHistory: true });
    save();
  };
  showToast(words.historyOff, { action: { label: words.turnOnAndSave, onPress: turnOnAndSave } });
}

export async function setEntryStarred(id: string, starred: boolean): Promise<void> {
  await changeHistory(({ history }) => history.setStarred(id, starred));
}

/** Stars or unstars by content, for a result or a phrase that may not be in the history yet. */
export function setTextStarred(draft: TranslationDraft, starred: boolean): void {
  if (starred) whenSavingAllowed(() => changeHistory(({ history }) => history.starText(draft)));
  else void changeHistory(({ history }) => history.unstarText(draft));
}
