import { defineWording } from './define';

export const phrasebookWording = defineWording({
  en: {
    search: 'Search phrases',
    topic: 'Topic',
    topics: {
      greetings: 'Greetings',
      emergencies: 'Emergencies',
      pharmacy: 'Pharmacy',
      eating: 'Eating out',
      understanding: 'Understanding',
      directions: 'Directions',
      transport: 'Transport',
      hotel: 'Hotel',
      shopping: 'Shopping',
      doctor: 'Doctor',
      people: 'Meeting people',
      work: 'Work and home',
    },
    intro: { label: 'Ready with no signal', hint: 'Tap a phrase to show it large.' },
    gender: 'Masculine or feminine',
    noMatches: { title: 'No phrase matches', hint: 'Try one word, in either language.' },
  },
  es: {
    search: 'Buscar frases',
    topic: 'Tema',
    topics: {
      greetings: 'Saludos',
      emergencies: 'Emergencias',
      pharmacy: 'Farmacia',
      eating: 'Comer fuera',
      understanding: 'Entenderse',
      directions: 'Cómo llegar',
      transport: 'Transporte',
      hotel: 'Hotel',
      shopping: 'Compras',
      doctor: 'Médico',
      people: 'Conocer gente',
      work: 'Trabajo y casa',
    },
    intro: { label: 'Funciona sin señal', hint: 'Toca una frase para verla en grande.' },
    gender: 'Masculino o femenino',
    noMatches: {
      title: 'Ninguna frase coincide',
      hint: 'Prueba con una palabra, en cualquiera de los dos idiomas.',
    },
  },
});
