import { isLasting } from '@/domain/failures';
import type { TranslationDraft } from '@/domain/history';
import { isFragment, isRelated } from '@/domain/textEdit';
import { addToHistory } from './history';

/** One stretch of working on a text. It owns one history entry, which each pause in the typing rewrites. */
export class EditingRun {
  /** A reply that was already asked for still belongs to an ended run. The next edit does not. */
  ended = false;
  private savedText = '';
  private entryId: Promise<string | null> = Promise.resolve(null);
  private fragment: TranslationDraft | null = null;

  /** What is left after deleting may be on its way to nothing, so it is saved only if the run ends on it. */
  record(draft: TranslationDraft): void {
    if (!this.ended && isFragment(this.savedText, draft.sourceText)) this.fragment = draft;
    else this.save(draft);
  }

  /** The run that the next edit belongs to. */
  edited(): EditingRun {
    this.fragment = null;
    return this.ended ? new EditingRun() : this;
  }

  end(): void {
    this.ended = true;
    if (this.fragment) this.save(this.fragment);
  }

  private save(draft: TranslationDraft): void {
    const related = isRelated(this.savedText, draft.sourceText);
    this.savedText = draft.sourceText;
    this.fragment = null;
    this.entryId = this.entryId.then(async (lastId) => {
      const ownId = related ? lastId : null;
      const saved = await addToHistory(({ history }) => history.save(draft, ownId), isLasting);
      if (!saved) return ownId;
      // An entry that was only repeated is an earlier run's, and typing on must not rewrite it.
      return saved.merged ? null : saved.entry.id;
    });
  }
}
