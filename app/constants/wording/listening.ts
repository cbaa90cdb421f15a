import type { ListeningProblem } from '@/domain/listening/types';
import { defineWording } from './define';

export const listeningWording = defineWording({
  en: {
    mic: 'Voice input',
    micLocked: 'Voice input, microphone blocked',
    starting: 'Opening the microphone…',
    listeningIn: { en: 'Listening in English…', es: 'Listening in Spanish…' },
    speakNow: 'Speak now',
    stop: 'Stop',
    release: 'Let go when you’re done',
    tryAgain: 'Try again',
    typeInstead: 'Type instead',
    seeTranslation: 'See the translation',
  },
  es: {
    mic: 'Entrada de voz',
    micLocked: 'Entrada de voz, micrófono bloqueado',
    starting: 'Abriendo el micrófono…',
    listeningIn: { en: 'Escuchando en inglés…', es: 'Escuchando en español…' },
    speakNow: 'Habla ahora',
    stop: 'Detener',
    release: 'Suelta al terminar',
    tryAgain: 'Intentar de nuevo',
    typeInstead: 'Escribir el texto',
    seeTranslation: 'Ver la traducción',
  },
});

type ProblemWords = Record<ListeningProblem, { title: string; hint: string }>;

const problemsInEnglish: ProblemWords = {
  nothingHeard: { title: "Didn't catch that – try again", hint: 'Speak a little closer to the microphone.' },
  cutShort: {
    title: 'Listening was cut short',
    hint: 'What was heard is kept. Check that nothing is missing.',
  },
  denied: {
    title: 'The microphone is blocked',
    hint: 'To translate what you say, allow Lorito the microphone and speech recognition in Settings.',
  },
  languageMissing: {
    title: 'This language isn’t set up for speech',
    hint: 'Add it in this device’s dictation or voice typing settings, or type instead.',
  },
  unavailable: {
    title: 'Speech recognition is off or missing',
    hint: 'Turn on dictation or voice typing in this device’s settings, or type instead.',
  },
  busy: { title: 'The microphone isn’t available', hint: 'End any call or recording, then try again.' },
  interrupted: {
    title: 'A call or another app took the microphone',
    hint: 'Try again when it has finished.',
  },
  network: {
    title: 'Speech recognition couldn’t connect',
    hint: 'This device recognises speech online. Try again, or type instead.',
  },
  unsupportedBrowser: {
    title: 'This browser can’t recognise speech',
    hint: 'Open Lorito in Chrome, Edge or Safari, or type instead.',
  },
  insecure: {
    title: 'The microphone needs HTTPS',
    hint: 'Open Lorito at an https address, or type instead.',
  },
  failed: { title: 'Speech recognition didn’t respond', hint: 'Try again, or type instead.' },
};

function problemsInSpanish(verb: (tu: string, usted: string) => string): ProblemWords {
  const tryAgain = `${verb('Inténtalo', 'Inténtelo')} de nuevo`;
  const orType = `o ${verb('escribe', 'escriba')} el texto`;
  const open = verb('Abre', 'Abra');
  return {
    nothingHeard: {
      title: `No se entendió – ${tryAgain.toLowerCase()}`,
      hint: `${verb('Habla', 'Hable')} un poco más cerca del micrófono.`,
    },
    cutShort: {
      title: 'La escucha se cortó',
      hint: `Se conserva lo que se oyó. ${verb('Revisa', 'Revise')} que no falte nada.`,
    },
    denied: {
      title: 'El micrófono está bloqueado',
      hint: `Para traducir por voz, ${verb('permite', 'permita')} el micrófono y el reconocimiento de voz en Ajustes.`,
    },
    languageMissing: {
      title: 'Falta este idioma para el dictado',
      hint: `${verb('Añádelo', 'Añádalo')} en los ajustes de dictado del dispositivo, ${orType}.`,
    },
    unavailable: {
      title: 'El reconocimiento de voz no está activo',
      hint: `${verb('Activa', 'Active')} el dictado en los ajustes del dispositivo, ${orType}.`,
    },
    busy: {
      title: 'El micrófono no está disponible',
      hint: `${tryAgain} sin llamadas ni grabaciones en curso.`,
    },
    interrupted: { title: 'Una llamada u otra app ocupó el micrófono', hint: `${tryAgain} cuando termine.` },
    network: {
      title: 'El reconocimiento de voz no pudo conectarse',
      hint: `Este dispositivo reconoce la voz en línea. ${tryAgain} ${orType}.`,
    },
    unsupportedBrowser: {
      title: 'Este navegador no reconoce la voz',
      hint: `${open} Lorito en Chrome, Edge o Safari, ${orType}.`,
    },
    insecure: {
      title: 'El micrófono necesita HTTPS',
      hint: `${open} Lorito en una dirección https, ${orType}.`,
    },
    failed: { title: 'El reconocimiento de voz no respondió', hint: `${tryAgain} ${orType}.` },
  };
}

export const listeningProblemWording = defineWording({
  en: problemsInEnglish,
  es: problemsInSpanish((tu) => tu),
});

/** The same for a conversation, where the reader may be a stranger. */
export const politeListeningProblemWording = defineWording({
  en: problemsInEnglish,
  es: problemsInSpanish((_, usted) => usted),
});
