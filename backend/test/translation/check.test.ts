import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findFaults } from '../../src/translation/check';
import { read } from '../../src/translation/check/reading';
// For the seed that it gives fast-check.
import './texts';

const faults = (language, source, text) => findFaults(read(source, language), { text, finished: true });

test.each([
  ['Use two puffs twice a day.', 'Use 2 inhalaciones dos veces al día.'],
  ['Apply it once daily.', 'Aplíquelo una vez al día.'],
  ['Give half a tablet.', 'Dé 1/2 pastilla.'],
  ['It weighs 2.5 kg.', 'Pesa dos kilos y medio.'],
  ['That comes to $12.50.', 'Son doce dólares con cincuenta.'],
  ['The flat costs €1,250.75.', 'El piso cuesta 1.250,75 euros.'],
  ['They owe 3 billion.', 'Deben tres mil millones.'],
  ['It was built in nineteen eighty-four.', 'Se construyó en mil novecientos ochenta y cuatro.'],
  ['We close at 8:30 p.m.', 'Cerramos a las 20:30.'],
  ['Come at 3:30.', 'Venga a las tres y media.'],
  ['Come at 4:45.', 'Venga a las cinco menos cuarto.'],
  ['It has 1.5 million books.', 'Tiene un millón y medio de libros.'],
  ['It has 500,000 books.', 'Tiene medio millón de libros.'],
  ['It took two and a half hours.', 'Tardó dos horas y media.'],
  ['It is -4 degrees.', 'Hace 4 grados bajo cero.'],
  ['It has 3 million to 5 million users.', 'Tiene de 3 a 5 millones de usuarios.'],
  ["Don't forget your hat.", 'Recuerde su sombrero.'],
  ['See you on the twenty-first.', 'Nos vemos el veintiuno.'],
  ['My niece is 7.', 'Mi sobrina tiene 7 años.'],
  ['Come back in two weeks.', 'Vuelva en quince días.'],
  ['It is 20% cheaper.', 'Es un veinte por ciento más barato.'],
  ['I see nobody.', 'No veo a nadie.'],
  ['This jam is sugar-free.', 'Esta mermelada es sin azúcar.'],
  ["It's cold, isn't it?", 'Hace frío, ¿verdad?'],
  ['However, she was unable to walk.', 'Sin embargo, no podía caminar.'],
  ['No fishing', 'Prohibido pescar'],
  ['It is very, very far.', 'Está muy, muy lejos.'],
  ["Ana can't even swim.", 'Ana ni siquiera sabe nadar.'],
  ['It is the best soup that I have ever had.', 'Es la mejor sopa que he probado nunca.'],
  ['We toured the White House.', 'Visitamos la Casa Blanca.'],
  ['Meet me at Seven Dials.', 'Nos vemos en Seven Dials.'],
  ['I asked for tea, not coffee.', 'Pedí té, no café.'],
  ['Hotel Central', 'Hotel Central'],
])('passes "%s" and "%s", both ways', (en, es) => {
  expect([...faults('en', en, es), ...faults('es', es, en)]).toEqual([]);
});

test.each([
  ['en', 'Inject 0.5 ml.', 'Inyecte 5 ml.', 'dose', '0.5 ml'],
  ['en', 'Inject 5 mg.', 'Inyecte 5 ml.', 'dose', '5 mg'],
  ['en', 'Use 2 drops every 6 hours.', 'Use 6 gotas cada 2 horas.', 'dose', '2 drops'],
  ['en', 'Use 2 drops every 6 hours.', 'Use 2 gotas durante 6 horas.', 'dose', '6 hours'],
  ['en', 'Apply it once a week.', 'Aplíquelo once veces a la semana.', 'dose', 'once'],
  ['en', 'Apply it twice a week.', 'Aplíquelo dos veces al día.', 'dose', 'a week'],
  ['es', 'Dele una cucharadita.', 'Give her a tablespoon.', 'dose', 'una cucharadita'],
  ['es', 'Dele media pastilla.', 'Give her a pill.', 'dose', 'media pastilla'],
  ['es', 'Son 80 pesos.', "It's $80.", 'price', '80 pesos'],
  ['es', 'Vivo en el sesenta.', 'I live at number seventy.', 'number', 'sesenta'],
  ['en', 'It leaves at 6:45.', 'Sale a las 6:15.', 'number', '6:45'],
  ['es', 'Sale a las seis y media.', 'It leaves at six.', 'number', 'media'],
  ['en', 'Keep it at -18 degrees.', 'Manténgalo a 18 grados.', 'number', '-18'],
  ['en', 'It is an antiseptic.', 'Es un antiantiantiséptico.', 'repeated', 'It is an antiseptic'],
  ['en', 'Walk 3 miles.', 'Camine 3 kilómetros.', 'unit', '3 miles'],
  ['en', "She can't swallow.", 'Ella puede tragar.', 'negation', "can't swallow"],
  ['es', 'No fumo y no bebo.', "I don't smoke and I drink.", 'negation', 'no bebo'],
  ['es', 'Lo quiero sin hielo.', 'I want it with ice.', 'negation', 'sin hielo'],
  ['en', 'The swelling is bigger not smaller', 'La hinchazón no es más grande', 'negation', 'not smaller'],
  ['en', 'It is safe.', 'No es seguro.', 'negation', 'It is safe'],
  ['en', 'Turn left here.', 'Gire a la derecha aquí.', 'incomplete', 'left'],
  ['en', 'Come at 9 pm.', 'Venga a las 9 de la mañana.', 'incomplete', 'pm'],
  ['es', 'Abrimos el martes.', 'We open on Thursday.', 'incomplete', 'martes'],
  ['en', 'Ask Mr. Green.', 'Pregunte al señor Verde.', 'incomplete', 'Green'],
  [
    'en',
    'Rinse the wound with clean water, then cover it with gauze.',
    'Enjuague la herida con agua limpia.',
    'incomplete',
    'then cover it with gauze',
  ],
  ['en', 'I want peas and leeks.', 'Quiero puerros y puerros.', 'repeated', 'I want peas and leeks'],
  ['en', 'The kettle is broken.', 'The kettle is broken.', 'untranslated', 'The kettle is broken'],
])('%s: "%s" is not "%s"', (language, source, translation, kind, excerpt) => {
  expect(faults(language, source, translation)[0]).toEqual({ kind, excerpt });
});

test("an amount passes in any country's marks, and no other amount does", () => {
  const cents = fc.integer({ min: 200, max: 1e10 });
  const written = (amount, locale) => (amount / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
  fc.assert(
    fc.property(
      cents,
      fc.integer({ min: 0, max: 2 }),
      fc.constantFrom('es-ES', 'es-MX', 'es-CO'),
      (amount, error, locale) => {
        const found = faults(
          'en',
          `We owe ${written(amount, 'en-US')} euros.`,
          `Debemos ${written(amount + error, locale)} euros.`,
        );
        expect(found.map(({ kind }) => kind)).toEqual(error ? ['price'] : []);
      },
    ),
  );
});
