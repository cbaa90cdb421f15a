import { defineWording } from './define';

/** Each voice says its own language, whatever the phone's. */
export const VOICE_SAMPLES = {
  es: 'Hola, soy Lorito y esta es mi voz.',
  en: 'Hello, I’m Lorito, and this is how I sound.',
};

export const settingsWording = defineWording({
  en: {
    speech: 'Speech',
    autoSpeak: 'Auto-speak after voice input',
    rate: { label: 'Speech rate', slower: 'Slower', faster: 'Faster' },
    voices: { es: 'Spanish voice', en: 'English voice' },
    regions: { 'es-ES': 'Spain', 'es-MX': 'Latin America', 'en-US': 'US', 'en-GB': 'UK' },
    samples: { es: 'Hear the Spanish voice', en: 'Hear the English voice' },
    sample: 'Sample',
    privacy: 'Privacy',
    saveHistory: { label: 'Save history', hint: 'Kept on this device only' },
    diagnostics: { label: 'Send anonymous diagnostics', hint: 'Error counts, never your words' },
    yourData: 'Your data',
    export: {
      label: 'Export history',
      hint: 'For spreadsheets and flash cards',
      nothing: 'There is no history to export yet',
      failed: 'Couldn’t export – free some space and try again',
    },
    deleteAll: {
      label: 'Delete all data',
      title: 'Delete all data?',
      message:
        'This erases your history, starred phrases, conversations, photos and settings from Lorito. It can’t be undone.',
      confirm: 'Delete everything',
      done: 'All data deleted',
      failed: 'Couldn’t delete everything – try again',
    },
    about: { label: 'About Lorito', hint: 'Privacy, version and credits' },
  },
  es: {
    speech: 'Voz',
    autoSpeak: 'Leer en voz alta tras dictar',
    rate: { label: 'Velocidad de la voz', slower: 'Más lenta', faster: 'Más rápida' },
    voices: { es: 'Voz en español', en: 'Voz en inglés' },
    regions: { 'es-ES': 'España', 'es-MX': 'Latinoamérica', 'en-US': 'EE. UU.', 'en-GB': 'Reino Unido' },
    samples: { es: 'Escuchar la voz en español', en: 'Escuchar la voz en inglés' },
    sample: 'Muestra',
    privacy: 'Privacidad',
    saveHistory: { label: 'Guardar historial', hint: 'Solo en este dispositivo' },
    diagnostics: { label: 'Enviar diagnósticos anónimos', hint: 'Número de errores, nunca tus palabras' },
    yourData: 'Tus datos',
    export: {
      label: 'Exportar historial',
      hint: 'Para hojas de cálculo y tarjetas',
      nothing: 'Aún no hay historial que exportar',
      failed: 'No se pudo exportar: libera espacio y reintenta',
    },
    deleteAll: {
      label: 'Eliminar todos los datos',
      title: '¿Eliminar todos los datos?',
      message:
        'Se borrarán de Lorito tu historial, tus destacados, tus conversaciones, tus fotos y tus ajustes. No se puede deshacer.',
      confirm: 'Eliminar todo',
      done: 'Se eliminaron todos los datos',
      failed: 'No se pudo eliminar todo: reintenta',
    },
    about: { label: 'Acerca de Lorito', hint: 'Privacidad, versión y créditos' },
  },
});
