import { defineWording } from './define';

const translations = (count: number): string =>
  count === 1 ? '1 translation' : `${count.toLocaleString('en')} translations`;
const traducciones = (count: number): string =>
  count === 1 ? '1 traducción' : `${count.toLocaleString('es')} traducciones`;

/** By source language. */
export const SHORT_DIRECTIONS = { en: 'EN → ES', es: 'ES → EN' };

export const historyWording = defineWording({
  en: {
    search: 'Search in English or Spanish',
    filter: 'Filter',
    filters: {
      all: 'All',
      starred: 'Starred',
      text: 'Text',
      voice: 'Voice',
      camera: 'Camera',
      conversation: 'Conversation',
    },
    recentDays: ['Today', 'Yesterday'],
    directions: { en: 'English to Spanish', es: 'Spanish to English' },
    empty: {
      all: {
        title: 'Your translations will appear here',
        hint: 'They open even with no signal.',
      },
      starred: {
        title: 'Nothing starred yet',
        hint: 'Tap the star on a translation or a phrase to keep it here.',
      },
      text: { title: 'Nothing typed yet', hint: 'What you type on the Translate screen will appear here.' },
      voice: { title: 'Nothing spoken yet', hint: 'Tap the microphone on the Translate screen and speak.' },
      camera: { title: 'No photos saved yet', hint: 'Photograph a menu or a sign, then tap Save.' },
      conversation: { title: 'No conversations yet', hint: 'Each turn of a conversation will appear here.' },
    },
    noMatches: { title: 'No matches', hint: 'Try fewer words, or the other language.' },
    searchAll: 'Search all history',
    turnOn: 'Turn on',
    doubtful: 'Check it',
    loading: 'Loading',
    unreadable: 'Can’t open the history',
    delete: 'Delete',
    deleted: (count: number) => (count === 1 ? 'Translation deleted' : `${translations(count)} deleted`),
    undo: 'Undo',
    clear: {
      action: 'Clear history',
      title: 'Clear history?',
      message: (count: number) =>
        count === 0
          ? 'There is nothing unstarred to delete.'
          : `This deletes ${translations(count)} and can’t be undone.`,
      alsoStarred: 'Also delete starred',
      starredKept: (count: number) => `Otherwise you keep ${count}`,
      confirm: 'Clear',
      done: 'History cleared',
    },
    detail: {
      title: 'Translation',
      photo: 'Photo of the original',
      original: { name: 'Original', speak: 'Speak original', copy: 'Copy original' },
      translation: { name: 'Translated text', speak: 'Speak translation', copy: 'Copy translation' },
      openConversation: 'Open conversation',
      gone: 'This translation was deleted',
    },
    record: {
      turns: (count: number): string => (count === 1 ? '1 turn' : `${count} turns`),
      copy: 'Copy conversation',
      gone: 'This conversation was deleted',
    },
    toHistory: 'Go to History',
  },
  es: {
    search: 'Busca en inglés o español',
    filter: 'Filtro',
    filters: {
      all: 'Todo',
      starred: 'Destacados',
      text: 'Texto',
      voice: 'Voz',
      camera: 'Cámara',
      conversation: 'Conversación',
    },
    recentDays: ['Hoy', 'Ayer'],
    directions: { en: 'De inglés a español', es: 'De español a inglés' },
    empty: {
      all: {
        title: 'Tus traducciones aparecerán aquí',
        hint: 'Se abren incluso sin señal.',
      },
      starred: {
        title: 'Aún no hay destacados',
        hint: 'Toca la estrella de una traducción o una frase para guardarla aquí.',
      },
      text: {
        title: 'Aún no has escrito nada',
        hint: 'Lo que escribas en la pantalla Traducir aparecerá aquí.',
      },
      voice: { title: 'Aún no has dictado nada', hint: 'Toca el micrófono de la pantalla Traducir y habla.' },
      camera: { title: 'Aún no hay fotos', hint: 'Fotografía un menú o un letrero y toca Guardar.' },
      conversation: {
        title: 'Aún no hay conversaciones',
        hint: 'Cada turno de una conversación aparecerá aquí.',
      },
    },
    noMatches: { title: 'Sin resultados', hint: 'Prueba con menos palabras o en el otro idioma.' },
    searchAll: 'Buscar en todo',
    turnOn: 'Activar',
    doubtful: 'Revisar',
    loading: 'Cargando',
    unreadable: 'No se puede abrir el historial',
    delete: 'Eliminar',
    deleted: (count) => (count === 1 ? 'Traducción eliminada' : `${traducciones(count)} eliminadas`),
    undo: 'Deshacer',
    clear: {
      action: 'Borrar historial',
      title: '¿Borrar el historial?',
      message: (count) =>
        count === 0
          ? 'No hay nada sin destacar que borrar.'
          : `Esto borra ${traducciones(count)} y no se puede deshacer.`,
      alsoStarred: 'Borrar también los destacados',
      starredKept: (count) => `Si no, conservarás ${count}`,
      confirm: 'Borrar',
      done: 'Historial borrado',
    },
    detail: {
      title: 'Traducción',
      photo: 'Foto del original',
      original: { name: 'Original', speak: 'Escuchar el original', copy: 'Copiar el original' },
      translation: { name: 'Texto traducido', speak: 'Escuchar la traducción', copy: 'Copiar la traducción' },
      openConversation: 'Abrir conversación',
      gone: 'Esta traducción se eliminó',
    },
    record: {
      turns: (count) => (count === 1 ? '1 turno' : `${count} turnos`),
      copy: 'Copiar la conversación',
      gone: 'Esta conversación se eliminó',
    },
    toHistory: 'Ir al historial',
  },
});
