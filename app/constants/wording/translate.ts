import { LIMITS } from '@lorito/contract';
import { defineWording } from './define';

const english = new Intl.NumberFormat('en');
const spanish = new Intl.NumberFormat('es');
const LIMIT = { en: english.format(LIMITS.textCharacters), es: spanish.format(LIMITS.textCharacters) };

export const translateWording = defineWording({
  en: {
    from: 'From',
    to: 'To',
    input: 'Text to translate',
    placeholder: { en: 'Type or paste English', es: 'Type or paste Spanish' },
    counter: (count: number) => `${english.format(count)} / ${LIMIT.en}`,
    cut: `Text was cut to ${LIMIT.en} characters, the most for one translation`,
    clear: 'Clear text',
    paste: 'Paste',
    nothingToPaste: 'Nothing to paste – copy some text, and allow pasting if asked',
    translate: 'Translate',
    translating: 'Translating…',
    translation: 'Translation',
    speakOriginal: 'Read the original aloud',
    formality: 'Familiar or polite Spanish',
    checkIn: { en: 'Check it in English', es: 'Check it in Spanish' },
    backIn: { en: 'Back in English', es: 'Back in Spanish' },
    looksLike: { en: 'Looks like English', es: 'Looks like Spanish' },
    recent: 'Recent',
    welcome: { title: '¡Hola! What shall we say?', hint: 'Type, tap the mic, or point the camera.' },
    offlineTitle: 'I’ll translate when you’re back',
    offlineHint: 'These work without a connection:',
  },
  es: {
    from: 'De',
    to: 'A',
    input: 'Texto para traducir',
    placeholder: { en: 'Escribe o pega en inglés', es: 'Escribe o pega en español' },
    counter: (count: number) => `${spanish.format(count)} / ${LIMIT.es}`,
    cut: `El texto se recortó a ${LIMIT.es} caracteres, el máximo por traducción`,
    clear: 'Borrar texto',
    paste: 'Pegar',
    nothingToPaste: 'Nada que pegar: copia un texto y, si se te pide, permite pegar',
    translate: 'Traducir',
    translating: 'Traduciendo…',
    translation: 'Traducción',
    speakOriginal: 'Leer el original en voz alta',
    formality: 'Trato de tú o de usted',
    checkIn: { en: 'Comprobar en inglés', es: 'Comprobar en español' },
    backIn: { en: 'De vuelta al inglés', es: 'De vuelta al español' },
    looksLike: { en: 'Parece inglés', es: 'Parece español' },
    recent: 'Recientes',
    welcome: { title: 'Hello! ¿Qué decimos hoy?', hint: 'Escribe, toca el micrófono o usa la cámara.' },
    offlineTitle: 'Lo traduzco cuando haya red',
    offlineHint: 'Esto funciona sin conexión:',
  },
});
