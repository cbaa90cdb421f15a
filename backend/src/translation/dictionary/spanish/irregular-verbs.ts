/** What a verb does not form by rule. A whole tense is written with spaces between its persons. */
export interface Irregularities {
  /** The first person of the present, which the subjunctive follows. */
  yo?: string;
  present?: string;
  subjunctive?: string;
  imperfect?: string;
  preterite?: string;
  preteriteStem?: string;
  futureStem?: string;
  /** The command for tú. */
  command?: string;
  gerund?: string;
  participle?: string;
}

const WAS_OR_WENT = 'fui fuiste fue fuimos fuisteis fueron';
const DECIR = {
  yo: 'digo',
  present: 'digo dices dice decimos decís dicen',
  preteriteStem: 'dij',
  gerund: 'diciendo',
};

/** Whatever stands before a pattern's match is a prefix that every form keeps: "man" in "mantener". */
const FAMILIES: [RegExp, Irregularities][] = [
  [
    /^ser$/,
    {
      subjunctive: 'sea seas sea seamos seáis sean',
      present: 'soy eres es somos sois son sos',
      imperfect: 'era eras éramos erais eran',
      preterite: WAS_OR_WENT,
      command: 'sé',
    },
  ],
  [
    /^ir$/,
    {
      subjunctive: 'vaya vayas vaya vayamos vayáis vayan',
      present: 'voy vas va vamos vais van',
      imperfect: 'iba ibas íbamos ibais iban',
      preterite: WAS_OR_WENT,
      command: 've',
      gerund: 'yendo',
    },
  ],
  [
    /^estar$/,
    {
      present: 'estoy estás está estamos estáis están',
      subjunctive: 'esté estés esté estemos estéis estén',
      preteriteStem: 'estuv',
    },
  ],
  [
    /^haber$/,
    {
      subjunctive: 'haya hayas haya hayamos hayáis hayan',
      present: 'he has ha hemos habéis han hay',
      preteriteStem: 'hub',
      futureStem: 'habr',
    },
  ],
  [
    /^dar$/,
    {
      present: 'doy das da damos dais dan',
      subjunctive: 'dé des dé demos deis den',
      preterite: 'di diste dio dimos disteis dieron',
    },
  ],
  [
    /^saber$/,
    {
      subjunctive: 'sepa sepas sepa sepamos sepáis sepan',
      present: 'sé sabes sabe sabemos sabéis saben',
      preteriteStem: 'sup',
      futureStem: 'sabr',
    },
  ],
  [
    /^ver$/,
    {
      yo: 'veo',
      present: 'veo ves ve vemos veis ven',
      imperfect: 'veía veías veíamos veíais veían',
      preterite: 'vi viste vio vimos visteis vieron',
      participle: 'visto',
    },
  ],
  [
    /(?<=^pre)ver$/,
    {
      yo: 'veo',
      present: 'veo vés vé vemos véis vén',
      imperfect: 'veía veías veíamos veíais veían',
      participle: 'visto',
    },
  ],
  [
    /tener$/,
    {
      yo: 'tengo',
      present: 'tengo tienes tiene tenemos tenéis tienen',
      preteriteStem: 'tuv',
      futureStem: 'tendr',
      command: 'tén',
    },
  ],
  [
    /venir$/,
    {
      yo: 'vengo',
      present: 'vengo vienes viene venimos venís vienen',
      preteriteStem: 'vin',
      futureStem: 'vendr',
      command: 'vén',
      gerund: 'viniendo',
    },
  ],
  [
    /poner$/,
    { yo: 'pongo', preteriteStem: 'pus', futureStem: 'pondr', command: 'pón', participle: 'puesto' },
  ],
  [
    /(?<=[hf])acer$/,
    {
      yo: 'ago',
      preterite: 'ice iciste izo icimos icisteis icieron',
      futureStem: 'ar',
      command: 'az',
      participle: 'echo',
    },
  ],
  [/^decir$/, { ...DECIR, futureStem: 'dir', command: 'di', participle: 'dicho' }],
  [/(?<=ben|mal)decir$/, DECIR],
  [/decir$/, { ...DECIR, participle: 'dicho' }],
  [/^poder$/, { preteriteStem: 'pud', futureStem: 'podr', gerund: 'pudiendo' }],
  [/^querer$/, { preteriteStem: 'quis', futureStem: 'querr' }],
  [/^caber$/, { yo: 'quepo', preteriteStem: 'cup', futureStem: 'cabr' }],
  [/^andar$/, { preteriteStem: 'anduv' }],
  [/^oír$/, { yo: 'oigo', present: 'oigo oyes oye oímos oís oyen' }],
  [/salir$/, { yo: 'salgo', futureStem: 'saldr', command: 'sal' }],
  [/valer$/, { yo: 'valgo', futureStem: 'valdr' }],
  [/traer$/, { yo: 'traigo', preteriteStem: 'traj' }],
  [/caer$/, { yo: 'caigo' }],
  [/ducir$/, { preteriteStem: 'duj' }],
  [/(?<=a|cu)brir$/, { participle: 'bierto' }],
  [/scribir$/, { participle: 'scrito' }],
  [/olver$/, { participle: 'uelto' }],
  [/^morir$/, { participle: 'muerto' }],
  [/^romper$/, { participle: 'roto' }],
  [/^freír$/, { participle: 'frito' }],
  [/^imprimir$/, { participle: 'impreso' }],
  [/^pudrir$/, { participle: 'podrido' }],
];

export function isIrregular(infinitive: string): boolean {
  return FAMILIES.some(([pattern]) => pattern.test(infinitive));
}

export function irregularitiesOf(infinitive: string): Irregularities {
  const family = FAMILIES.find(([pattern]) => pattern.test(infinitive));
  if (!family) return {};
  const [pattern, parts] = family;
  const prefix = infinitive.replace(pattern, '');
  const prefixed: Irregularities = Object.fromEntries(
    Object.entries(parts).map(([part, forms]) => [part, prefix + forms.replaceAll(' ', ` ${prefix}`)]),
  );
  // "mantén" has its accent, but "ten", of one syllable, needs none.
  if (!prefix && prefixed.command?.endsWith('n')) prefixed.command = infinitive.slice(0, -2);
  return prefixed;
}
