import { fireEvent, screen } from '@testing-library/react-native';
import type { TranslationDraft } from '@/domain/history';
import { services } from '@/services';
import type { Fakes } from '../fakes';
import { pass } from '../support/render';
import { openTranslate, press } from '../translate/driver';

export async function save(sourceText: string, rest: Partial<TranslationDraft> = {}) {
  const { entry } = await services().history.save({
    sourceText,
    targetText: `es(${sourceText})`,
    sourceLang: 'en',
    targetLang: 'es',
    sourceType: 'text',
    warnings: [],
    ...rest,
  });
  return entry;
}

export async function savePhoto(sourceText: string) {
  return save(sourceText, {
    sourceType: 'camera',
    imagePath: await services().thumbnails.save({ uri: 'file:///photo.jpg', width: 800, height: 600 }),
  });
}

export async function openHistory(prepare?: (fakes: Fakes) => unknown) {
  const fakes = await openTranslate(prepare);
  await press('History', 'tab');
  await pass(100);
  return fakes;
}

export const rows = () => screen.queryAllByLabelText(/ → .*(English|Spanish),/);

/** The source text of each row that is drawn. A list recycles its rows, so their order says nothing. */
export const rowTexts = () =>
  rows()
    .map((row) => row.props.accessibilityLabel.split(', ')[0])
    .sort();

export async function search(words: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), words);
  await pass(100);
}
