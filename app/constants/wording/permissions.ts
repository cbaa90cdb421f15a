import { defineWording } from './define';

export const permissionWording = defineWording({
  en: {
    openSettings: 'Open Settings',
    inBrowser: {
      camera: 'Tap the icon beside your browser’s address bar, and allow the camera for this site.',
      microphone: 'Tap the icon beside your browser’s address bar, and allow the microphone for this site.',
    },
  },
  es: {
    openSettings: 'Abrir Ajustes',
    inBrowser: {
      camera: 'Toca el icono junto a la barra de direcciones y permite la cámara en este sitio.',
      microphone: 'Toca el icono junto a la barra de direcciones y permite el micrófono en este sitio.',
    },
  },
});
