import { defineWording } from './define';

/** For the phone's owner, in the phone's language. */
export const conversationWording = defineWording({
  en: {
    swapSides: 'Swap sides',
    mute: 'Mute speech',
    unmute: 'Unmute speech',
    turns: (count: number) => (count === 1 ? '1 turn' : `${count} turns`),
    end: 'End',
    saved: 'Conversation saved',
    ended: 'Conversation ended, not saved',
    view: 'View',
    untranslated: (count: number) =>
      count === 1 ? '1 turn isn’t translated' : `${count} turns aren’t translated`,
    untranslatedHint: 'Only translated turns are saved. Go back to retry, or end without them.',
    endAnyway: 'End anyway',
  },
  es: {
    swapSides: 'Intercambiar lados',
    mute: 'Silenciar la voz',
    unmute: 'Activar la voz',
    turns: (count: number) => (count === 1 ? '1 turno' : `${count} turnos`),
    end: 'Terminar',
    saved: 'Conversación guardada',
    ended: 'Conversación terminada, sin guardar',
    view: 'Ver',
    untranslated: (count: number) =>
      count === 1 ? 'Hay 1 turno sin traducir' : `Hay ${count} turnos sin traducir`,
    untranslatedHint: 'Solo se guardan los turnos traducidos. Vuelve para reintentar, o termina sin ellos.',
    endAnyway: 'Terminar igualmente',
  },
});

/** For whoever faces a half, in that half's language. The Spanish says usted. */
export const halfWording = defineWording({
  en: {
    invitation: 'Tap the microphone and speak English',
    promise: 'It will be said aloud in Spanish.',
    mic: 'Speak English',
    micLocked: 'Speak English, microphone blocked',
    stop: 'Stop listening',
    status: {
      closed: 'Tap and speak',
      locked: 'Microphone blocked',
      opening: 'One moment…',
      open: 'Listening…',
      held: 'Let go when done',
    },
    speakNow: 'Speak now',
    otherSpeaks: 'The other person is speaking…',
    translating: 'Translating…',
    replay: 'Hear it again',
    type: 'Type in English',
    correct: 'Correct what you said',
    placeholder: 'What would you like to say?',
    send: 'Translate',
  },
  es: {
    invitation: 'Toque el micrófono y hable en español',
    promise: 'Se dirá en voz alta en inglés.',
    mic: 'Hablar en español',
    micLocked: 'Hablar en español, micrófono bloqueado',
    stop: 'Dejar de escuchar',
    status: {
      closed: 'Toque y hable',
      locked: 'Micrófono bloqueado',
      opening: 'Un momento…',
      open: 'Escuchando…',
      held: 'Suelte al terminar',
    },
    speakNow: 'Hable ahora',
    otherSpeaks: 'La otra persona está hablando…',
    translating: 'Traduciendo…',
    replay: 'Oír de nuevo',
    type: 'Escribir en español',
    correct: 'Corregir lo que dijo',
    placeholder: '¿Qué desea decir?',
    send: 'Traducir',
  },
});
