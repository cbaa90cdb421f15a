import type { Language } from '@lorito/contract';
import type { Region } from '@/domain/locales';
import { defineWording } from './define';

export const speechWording = defineWording({
  en: {
    speak: 'Speak',
    speakSlowly: 'Speak slowly',
    stop: 'Stop speaking',
    failed: 'Couldn’t read that aloud – check this device’s text-to-speech settings',
    noVoice: {
      en: 'No English voice is installed – add one in this device’s text-to-speech settings',
      es: 'No Spanish voice is installed – add one in this device’s text-to-speech settings',
    } satisfies Record<Language, string>,
    otherVoice: {
      'es-MX': 'No Latin American voice is installed – using another Spanish voice',
      'es-ES': 'No voice from Spain is installed – using another Spanish voice',
      'en-US': 'No US voice is installed – using another English voice',
      'en-GB': 'No UK voice is installed – using another English voice',
    } satisfies Record<Region, string>,
  },
  es: {
    speak: 'Escuchar',
    speakSlowly: 'Escuchar despacio',
    stop: 'Dejar de leer',
    failed: 'No se pudo leer en voz alta: revisa los ajustes de texto a voz del dispositivo',
    noVoice: {
      en: 'No hay ninguna voz en inglés: añade una en los ajustes de texto a voz del dispositivo',
      es: 'No hay ninguna voz en español: añade una en los ajustes de texto a voz del dispositivo',
    },
    otherVoice: {
      'es-MX': 'No hay una voz de Latinoamérica: se usará otra voz en español',
      'es-ES': 'No hay una voz de España: se usará otra voz en español',
      'en-US': 'No hay una voz de EE. UU.: se usará otra voz en inglés',
      'en-GB': 'No hay una voz del Reino Unido: se usará otra voz en inglés',
    },
  },
});
