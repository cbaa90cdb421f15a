import type { Language } from '@lorito/contract';

export interface Unit {
  kind: 'dose' | 'price' | 'measure' | 'period' | 'frequency';
  /** Its first English name. */
  name: string;
}

/** Symbols that both languages use | English names | Spanish names. Names are folded, and plurals are implied. */
const TABLE: Record<Unit['kind'], string[]> = {
  dose: [
    'mg mgs | milligram | miligramo',
    'mcg µg ug | microgram | microgramo',
    'ml cc | milliliter millilitre | mililitro',
    ' | unit iu | unidad ui',
    ' | tablet pill tab caplet lozenge | tableta pastilla comprimido pildora gragea tab comp',
    ' | capsule | capsula',
    ' | drop | gota gotita',
    ' | teaspoon teaspoonful tsp | cucharadita cdta cdita',
    ' | tablespoon tablespoonful spoonful tbsp | cucharada cda',
    ' | puff inhalation spray | inhalacion disparo puff aplicacion pulverizacion atomizacion descarga',
    ' | dose | dosis toma',
    ' | patch | parche',
  ],
  price: [
    '$ usd | dollar buck | dolar',
    '€ eur | euro | euro',
    'mxn | peso | peso',
    '¢ | cent penny pence | centavo centimo penique',
    // One Spanish word names both the money and the weight.
    '£ gbp lb lbs | pound quid | libra',
  ],
  measure: [
    'g gr grs | gram | gramo',
    'kg kgs | kilo kilogram | kilo kilogramo',
    'oz | ounce | onza',
    'l lt lts | liter litre | litro',
    'cl | centiliter centilitre | centilitro',
    ' | gallon gal | galon gal',
    'mm | millimeter millimetre | milimetro',
    'cm | centimeter centimetre | centimetro',
    'm mts | meter metre | metro',
    'km kms kph | kilometer kilometre | kilometro',
    'mph | mile | milla',
    'ft | foot feet | pie',
    ' | inch | pulgada',
    ' | yard yd | yarda',
    'kcal | calorie | caloria',
    '% | percent percentage | porciento porcentaje porcentual',
    '°c | celsius centigrade | celsius centigrado',
    '°f | fahrenheit | fahrenheit',
  ],
  period: [
    ' | second sec | segundo seg',
    'min mins | minute | minuto minutito',
    'h hr hrs hs | hour hourly | hora horita',
    ' | day daily | dia diario diaria diariamente jornada',
    ' | week weekly wk | semana semanal semanalmente',
    ' | month monthly | mes mensual mensualmente mensualidad',
    ' | year yearly annual annually yr | ano anual anualmente anito',
  ],
  frequency: [' | time once twice | vez veces ocasion'],
};

const SYMBOLS = new Map<string, Unit>();
const NAMES: Record<Language, Map<string, Unit>> = { en: new Map(), es: new Map() };

for (const kind of Object.keys(TABLE) as Unit['kind'][]) {
  for (const row of TABLE[kind]) {
    const [symbols, en, es] = row.split('|').map((cell) => cell.split(' ').filter(Boolean));
    const unit = { kind, name: en[0] };
    for (const symbol of symbols) SYMBOLS.set(symbol, unit);
    for (const plural of ['', 's', 'es']) {
      for (const name of en) NAMES.en.set(name + plural, unit);
      for (const name of es) NAMES.es.set(name + plural, unit);
    }
  }
}

export function isUnitSymbol(word: string): boolean {
  return SYMBOLS.has(word.toLowerCase());
}

/** The unit that a folded word or a symbol names. */
export function unitOf(word: string, language: Language): Unit | undefined {
  return SYMBOLS.get(word) ?? NAMES[language].get(word);
}
