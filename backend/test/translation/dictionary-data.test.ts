import { readdirSync, readFileSync } from 'node:fs';

import { dictionaryEntrySchema, fold } from '@lorito/contract';
import { describe, expect, test } from 'vitest';

import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import { GRAMMARS } from '../../src/translation/dictionary/grammars';
import { parseFalseFriends, parseMeanings, parseNotes } from '../../src/translation/dictionary/parse';

const folder = backendPath('data', 'dictionary');
const read = (path) => readFileSync(`${folder}/${path}`, 'utf8');
const meanings = readdirSync(`${folder}/words`).flatMap((name) => parseMeanings(read(`words/${name}`)));
const { lookUp } = loadDictionary(folder);

describe.each(['en', 'es'])('the %s headwords', { timeout: 60_000 }, (language) => {
  const words = meanings.flatMap(({ words, partOfSpeech }) =>
    words[language].map((word) => ({ ...word, partOfSpeech, key: word.text.toLowerCase() })),
  );
  const cards = [...new Set(words.map(({ text }) => text))].map((text) => ({
    text,
    entries: lookUp(text, language).filter(({ headword }) => headword === text),
  }));
  const failing = (isSound) => cards.filter(({ entries }) => !isSound(entries)).map(({ text }) => text);

  test('number over 6,000', () => {
    expect(cards.length).toBeGreaterThan(6000);
  });

  test('each have a card that fits the contract', () => {
    const schema = dictionaryEntrySchema.array().nonempty();
    expect(failing((entries) => schema.safeParse(entries).success)).toEqual([]);
  });

  test('hold no stray mark', () => {
    expect(words.filter(({ text }) => !/^\p{L}+(?:[ '-]\p{L}+)*$/u.test(text))).toEqual([]);
  });

  test('each have an example', () => {
    expect(failing((entries) => entries.some(({ senses }) => senses.some(({ example }) => example)))).toEqual(
      [],
    );
  });

  test('each have at most one first meaning', () => {
    const firsts = words.filter(({ rank }) => rank === 1).map(({ key }) => key);
    expect(firsts.sort().filter((key, at) => key === firsts[at + 1])).toEqual([]);
  });

  test('have a label on each of several meanings', () => {
    const seen = new Map();
    const unlabelled = meanings.flatMap(({ words, partOfSpeech, notes }) =>
      words[language].filter(({ text }) => {
        const labels = [...(seen.get(text + partOfSpeech) ?? []), parseNotes(notes).label];
        seen.set(text + partOfSpeech, labels);
        return labels.length > 1 && labels.includes(undefined);
      }),
    );
    expect(unlabelled).toEqual([]);
  });

  test('have a gender if they are Spanish common nouns, and only then', () => {
    const common = words.filter(({ text, key }) => text === key);
    const needsGender = ({ partOfSpeech }) => language === 'es' && partOfSpeech === 'noun';
    expect(common.filter((word) => Boolean(word.gender) !== needsGender(word))).toEqual([]);
  });

  test('keep, in every form, the first letters by which they are shelved', () => {
    const { inflect, fixedLetters } = GRAMMARS[language];
    const strays = words.flatMap(({ key, partOfSpeech }) => {
      const start = fold(key.slice(0, fixedLetters(key.split(/[ -]/)[0])));
      return inflect(key, partOfSpeech).filter((form) => !fold(form).startsWith(start));
    });
    expect(strays).toEqual([]);
  });

  test('include every false friend', () => {
    const falseFriends = [...parseFalseFriends(read('false-friends.txt'), language).keys()];
    const hasNote = (word) => lookUp(word, language).some(({ falseFriend }) => falseFriend);
    expect(falseFriends.filter((word) => !hasNote(word))).toEqual([]);
  });
});

test('every example is a pair, and its Spanish opens each question and exclamation', () => {
  const isSound = ({ en, es }) =>
    [en, es].every((sentence) => /[.?!]$/.test(sentence)) &&
    es.includes('?') === es.includes('¿') &&
    es.includes('!') === es.includes('¡');
  expect(
    meanings.flatMap(({ notes }) => parseNotes(notes).examples).filter((each) => !isSound(each)),
  ).toEqual([]);
});

test('a malformed line is refused, and named', () => {
  expect(() => parseMeanings('[noun]\ndog perro')).toThrow('dog perro');
});
