import { defineWording } from './define';

export const aboutWording = defineWording({
  en: {
    title: 'About',
    thisApp: 'This app',
    version: 'Version',
    motto: 'The little parrot that says it again in the other language.',
    caution: 'Machine translation can be wrong. For health or legal matters, check with a person.',
    leaves: 'What leaves your phone',
    flows: {
      text: {
        label: 'Text and photos',
        hint: 'They go to Lorito’s own server to be translated. It logs and stores none of them, and keeps recent sentences in memory for a few minutes only.',
      },
      listening: {
        label: 'Your voice',
        hint: 'Your phone or browser turns it into text, and may send the audio to its maker, such as Apple or Google. Lorito gets only the words.',
      },
      speaking: {
        label: 'Reading aloud',
        hint: 'Lorito uses your device’s voices. Some, above all in browsers, send the text that they read to their maker.',
      },
      diagnostics: {
        label: 'Diagnostics, if you turn them on',
        hint: 'Counts of crashes and errors go to Lorito’s server, with no words, times or identifiers.',
      },
      rest: {
        label: 'Nothing else',
        hint: 'There is no account, advertising or tracking. Your history and settings stay on this device.',
      },
    },
    server: 'Server',
    creditsTitle: 'Credits and licences',
    credits: [
      {
        label: 'Translation',
        hint: 'Lorito’s own model, trained on Tatoeba, Europarl, ParaCrawl and other public texts, and on model-written sentences, and OPUS-MT by Helsinki-NLP (Apache 2.0). They run on ONNX Runtime (MIT).',
      },
      { label: 'Dictionary and phrases', hint: 'Written for Lorito by a language model.' },
      { label: 'Reading photos', hint: 'PP-OCR by PaddlePaddle, and Tesseract (both Apache 2.0).' },
      {
        label: 'Look',
        hint: 'Nunito type (SIL Open Font License) and Lucide icons (ISC). The design draws on IPD-Lingual.',
      },
      {
        label: 'App',
        hint: 'Lorito is open source (Apache 2.0), built with React Native and Expo (MIT) and SQLite.',
      },
    ],
  },
  es: {
    title: 'Acerca de',
    thisApp: 'Esta app',
    version: 'Versión',
    motto: 'El lorito que te lo repite en el otro idioma.',
    caution: 'La traducción automática puede fallar. En asuntos médicos o legales, confirma con una persona.',
    leaves: 'Qué sale de tu teléfono',
    flows: {
      text: {
        label: 'Textos y fotos',
        hint: 'Van al servidor de Lorito para traducirse. No los registra ni los almacena, y solo conserva las frases recientes en memoria unos minutos.',
      },
      listening: {
        label: 'Tu voz',
        hint: 'Tu teléfono o navegador la convierte en texto y puede enviar el audio a su fabricante, como Apple o Google. Lorito solo recibe las palabras.',
      },
      speaking: {
        label: 'Lectura en voz alta',
        hint: 'Lorito usa las voces de tu dispositivo. Algunas, sobre todo en navegadores, envían a su fabricante el texto que leen.',
      },
      diagnostics: {
        label: 'Diagnósticos, si los activas',
        hint: 'El número de fallos y errores va al servidor de Lorito, sin palabras, horas ni identificadores.',
      },
      rest: {
        label: 'Nada más',
        hint: 'No hay cuentas, publicidad ni rastreo. Tu historial y tus ajustes se quedan en este dispositivo.',
      },
    },
    server: 'Servidor',
    creditsTitle: 'Créditos y licencias',
    credits: [
      {
        label: 'Traducción',
        hint: 'Modelo propio de Lorito, entrenado con Tatoeba, Europarl, ParaCrawl y otros textos públicos, y con frases escritas por un modelo, y OPUS-MT, de Helsinki-NLP (Apache 2.0). Funcionan con ONNX Runtime (MIT).',
      },
      { label: 'Diccionario y frases', hint: 'Escritos para Lorito por un modelo de lenguaje.' },
      { label: 'Lectura de fotos', hint: 'PP-OCR, de PaddlePaddle, y Tesseract (ambos Apache 2.0).' },
      {
        label: 'Diseño',
        hint: 'Tipografía Nunito (SIL Open Font License) e iconos de Lucide (ISC). El diseño se inspira en IPD-Lingual.',
      },
      {
        label: 'App',
        hint: 'Lorito es de código abierto (Apache 2.0) y está hecho con React Native y Expo (MIT) y SQLite.',
      },
    ],
  },
});
