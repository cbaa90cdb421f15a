import { expect, test } from 'vitest';

import { backendPath } from '../../src/paths';
import { loadDictionary } from '../../src/translation/dictionary';
import { formTable } from '../../src/translation/dictionary/form-table';

const { lookUp, spellings } = loadDictionary(backendPath('data', 'dictionary'));

const finds = (form, headword, language) =>
  lookUp(form, language).some((entry) => entry.headword === headword);

const FORMS = {
  es: `
    luz luces, canción canciones, joven jóvenes, examen exámenes, país países, mes meses, rey reyes,
    autobús autobuses, raíz raíces, francés francesa franceses, rojo roja rojas, rico riquísima,
    hablar hablo hablás habláis hablábamos hablé hablaré hablaríais hablemos habláramos hablasen hablado,
    ser soy eres era fui sea sido, ir voy iba fue vaya yendo, estar estoy están estuve esté,
    haber he hubo habrá haya, dar doy dio dé dame dámelo, ver veo vio veía visto,
    decir digo dijo dijeron diré dicho dime díselo diciéndole, hacer hago hizo haré haz hazlo,
    tener tengo tiene tuvo tendría ten, mantener mantén mantuvo, poner pon puse ponlo, saber sé supe sepa,
    poder puedo pudo podré pudiendo, querer quiero quiso querrá, caber quepo cupo, oler huele,
    oír oigo oyó oímos oírlo, traer traigo trajeron, conducir conduzco condujo, leer leyó leído leyendo,
    construir construyo construyó construido, seguir sigo sigue siguió, elegir elijo eligió,
    dormir duermo durmió durmamos, sentir siento sintió, pedir pido pidiendo, jugar juega jugué,
    empezar empiezo empiece empecé, buscar busqué, averiguar averigüé, enviar envían, continuar continúa,
    sonreír sonrío sonrió sonriendo, vencer venzo, cocer cuezo, escribir escribo, devolver devuelto,
    sentarse siéntese siéntate sentémonos sentaos, comer cómetelo comerlo`,
  en: `
    child children, tooth teeth, knife knives, city cities, box boxes, potato potatoes, day days,
    mother-in-law mothers-in-law, be am is were been, go goes went gone, eat ate eaten, buy bought buys,
    stop stopped stopping, try tries tried, die died dying, see saw seen seeing, prefer preferred,
    visit visited, travel traveled travelled, make making, big bigger biggest, happy happier, good better best`,
};

const NOT_FORMS = {
  es: 'tener teno tenió, pensar pensan, hacer hacido, romper rompido, pagar pagé, comer comate, mejor mejora',
  en: 'numb number, own ownest, off offer, see seed, go goed, new news, car cared, hope hopping, can canned',
};

for (const language of ['en', 'es']) {
  test.each([...formTable(FORMS[language])])(
    'the forms of %s find it, and are spelled right',
    (headword, forms) => {
      expect(forms.filter((form) => !finds(form, headword, language))).toEqual([]);
      expect(forms.filter((form) => !spellings(form, language).includes(form))).toEqual([]);
    },
  );

  test.each([...formTable(NOT_FORMS[language])])('%s is not the lemma of %j', (headword, lookalikes) => {
    expect(lookalikes.filter((form) => finds(form, headword, language))).toEqual([]);
  });
}

test.each([
  ['gave up', 'en', 'give up'],
  ['credit cards', 'en', 'credit card'],
  ['saw', 'en', 'see'],
  ['tarjetas de crédito', 'es', 'tarjeta de crédito'],
  ['frutos secos', 'es', 'fruto seco'],
  ['tengo hambre', 'es', 'tener hambre'],
  ['me di cuenta', 'es', 'darse cuenta'],
  ['digame', 'es', 'decir'],
  ['siento', 'es', 'sentir'],
  ['creen', 'es', 'creer'],
])('%s in %s leads with %s', (form, language, headword) => {
  expect(lookUp(form, language)[0].headword).toBe(headword);
});
