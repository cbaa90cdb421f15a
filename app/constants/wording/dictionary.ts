import type { PartOfSpeech, WordRegion, WordSense } from '@lorito/contract';
import { defineWording } from './define';

type Gender = NonNullable<WordSense['gender']>;

interface DictionaryWords {
  title: string;
  falseFriend: string;
  speakWord: (word: string) => string;
  partsOfSpeech: Record<PartOfSpeech, string>;
  nouns: Record<Gender, string>;
  genders: Record<Gender, string>;
  regions: Record<WordRegion, string>;
}

export const dictionaryWording = defineWording<DictionaryWords>({
  en: {
    title: 'Meanings',
    falseFriend: 'False friend',
    speakWord: (word) => `Pronounce ${word}`,
    partsOfSpeech: {
      noun: 'noun',
      verb: 'verb',
      adjective: 'adjective',
      adverb: 'adverb',
      pronoun: 'pronoun',
      determiner: 'determiner',
      preposition: 'preposition',
      conjunction: 'conjunction',
      interjection: 'interjection',
      number: 'number',
      phrase: 'phrase',
    },
    nouns: { masculine: 'masculine noun', feminine: 'feminine noun', either: 'masculine or feminine noun' },
    genders: { masculine: 'masc.', feminine: 'fem.', either: 'masc. or fem.' },
    regions: {
      spain: 'Spain',
      latinAmerica: 'Latin America',
      mexico: 'Mexico',
      centralAmerica: 'Central America',
      caribbean: 'Caribbean',
      colombia: 'Colombia',
      venezuela: 'Venezuela',
      peru: 'Peru',
      chile: 'Chile',
      argentina: 'Argentina',
      us: 'US',
      uk: 'UK',
    },
  },
  es: {
    title: 'Significados',
    falseFriend: 'Falso amigo',
    speakWord: (word) => `Pronunciar ${word}`,
    partsOfSpeech: {
      noun: 'sustantivo',
      verb: 'verbo',
      adjective: 'adjetivo',
      adverb: 'adverbio',
      pronoun: 'pronombre',
      determiner: 'determinante',
      preposition: 'preposición',
      conjunction: 'conjunción',
      interjection: 'interjección',
      number: 'número',
      phrase: 'expresión',
    },
    nouns: {
      masculine: 'sustantivo masculino',
      feminine: 'sustantivo femenino',
      either: 'sustantivo masculino o femenino',
    },
    genders: { masculine: 'masc.', feminine: 'fem.', either: 'masc. o fem.' },
    regions: {
      spain: 'España',
      latinAmerica: 'Latinoamérica',
      mexico: 'México',
      centralAmerica: 'Centroamérica',
      caribbean: 'Caribe',
      colombia: 'Colombia',
      venezuela: 'Venezuela',
      peru: 'Perú',
      chile: 'Chile',
      argentina: 'Argentina',
      us: 'EE. UU.',
      uk: 'Reino Unido',
    },
  },
});
