import { defineWording } from './define';

/** The Spanish for a failed request says neither tú nor usted, since a conversation partner reads it too. */
export const failureWording = defineWording({
  en: {
    request: {
      offline: { title: 'No connection – translation unavailable', hint: 'Translating needs a network.' },
      timeout: { title: 'That took too long', hint: 'No answer came within 10 seconds.' },
      quota: { title: 'Too many translations at once', hint: 'Wait a moment, then try again.' },
      server: {
        title: 'The translator isn’t answering',
        hint: 'The trouble is on our side. Try again shortly.',
      },
      tooLong: { title: 'That’s too long to translate', hint: 'Try a smaller part at a time.' },
    },
    storage: {
      full: 'Not saved – this device is out of space',
      locked: 'History is busy – try again in a moment',
      otherTab: 'History is open in another tab – close that one and reload',
      insecure: 'History, microphone and camera need HTTPS – typing still translates',
      newer: 'History was saved by a newer Lorito – update the app to open it',
      damaged: 'History is damaged – Delete all data, in Settings, starts a new one',
      failed: 'Couldn’t reach this device’s storage – nothing saved earlier is lost',
    },
    settingsNotSaved: 'Couldn’t save that setting – it lasts until Lorito closes',
    crash: { title: 'Something went wrong', hint: 'Your history is safe.', restart: 'Start again' },
  },
  es: {
    request: {
      offline: {
        title: 'Sin conexión – traducción no disponible',
        hint: 'Para traducir hace falta una red.',
      },
      timeout: { title: 'Tardó demasiado', hint: 'No llegó respuesta en 10 segundos.' },
      quota: { title: 'Demasiadas traducciones seguidas', hint: 'Hay que esperar un momento y reintentar.' },
      server: {
        title: 'El traductor no responde',
        hint: 'El problema es nuestro. Se puede reintentar en breve.',
      },
      tooLong: { title: 'Es demasiado largo para traducir', hint: 'Es mejor ir por partes.' },
    },
    storage: {
      full: 'No se guardó: el dispositivo no tiene espacio',
      locked: 'El historial está ocupado: reintenta en un momento',
      otherTab: 'El historial está abierto en otra pestaña: ciérrala y recarga esta',
      insecure: 'El historial, el micrófono y la cámara necesitan HTTPS. Aún puedes traducir escribiendo',
      newer: 'El historial es de un Lorito más reciente: actualiza la app para abrirlo',
      damaged: 'El historial está dañado: «Eliminar todos los datos», en Ajustes, crea uno nuevo',
      failed: 'No se pudo acceder al almacenamiento. Lo ya guardado sigue ahí',
    },
    settingsNotSaved: 'No se pudo guardar el ajuste: durará hasta que cierres Lorito',
    crash: { title: 'Algo salió mal', hint: 'Tu historial está a salvo.', restart: 'Volver a empezar' },
  },
});
