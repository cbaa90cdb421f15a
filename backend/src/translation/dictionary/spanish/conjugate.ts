import { irregularitiesOf } from './irregular-verbs';
import { stemsOf } from './stems';
import { keepStress, withoutStressMark } from './stress';

export interface Conjugation {
  infinitive: string;
  gerund: string;
  participle: string;
  /** For tú, usted, nosotros, vosotros and ustedes. */
  commands: string[];
  /** Every person of every simple tense, and the present of vos. */
  tenses: string[];
}

const ER_ENDINGS = {
  present: 'o es e emos éis en',
  subjunctive: 'a as a amos áis an',
  imperfect: 'ía ías íamos íais ían',
  preterite: 'í iste ió imos isteis ieron',
  gerund: 'iendo',
  participle: 'ido',
  vos: 'és',
};
const IR_ENDINGS = { ...ER_ENDINGS, present: 'o es e imos ís en', vos: 'ís' };
const AR_ENDINGS = {
  present: 'o as a amos áis an',
  subjunctive: 'e es e emos éis en',
  imperfect: 'aba abas ábamos abais aban',
  preterite: 'é aste ó amos asteis aron',
  gerund: 'ando',
  participle: 'ado',
  vos: 'ás',
};
const FUTURE_AND_CONDITIONAL = 'é ás á emos éis án ía ías íamos íais ían';

export function infinitiveOf(verb: string): string {
  return verb.replace(/se$/, '');
}

function joinAr(stem: string, ending: string): string {
  if (!/^[eé]/.test(ending)) return stem + ending;
  return stem.replace(/gu$/, 'gü').replace(/g$/, 'gu').replace(/c$/, 'qu').replace(/z$/, 'c') + ending;
}

function joinErOrIr(stem: string, ending: string): string {
  const endsInSoundedU = /[^gq]u$/.test(stem);
  if (endsInSoundedU && /^[aáeo]/.test(ending)) return `${stem}y${ending}`;
  if (/^[aáo]/.test(ending)) {
    const softC = /[aeiou]c$/.test(stem) && !/(?:cuec|coc|^mec)$/.test(stem) ? 'zc' : 'z';
    return stem.replace(/c$/, softC).replace(/g$/, 'j').replace(/gu$/, 'g') + ending;
  }
  if (/^i[eó]/.test(ending)) {
    if (/(?:[iñ]|ll)$/.test(stem)) return stem + ending.slice(1);
    if (endsInSoundedU || /[aeo]$/.test(stem)) return `${stem}y${ending.slice(1)}`;
  }
  return /[aeo]$/.test(stem) ? stem + ending.replace(/^i/, 'í') : stem + ending;
}

function withEndings(stem: string, endings: string): string[] {
  return endings.split(' ').map((ending) => stem + ending);
}

function strongPreterite(stem: string): string[] {
  return withEndings(stem, `e iste o imos isteis ${stem.endsWith('j') ? 'eron' : 'ieron'}`);
}

function pastSubjunctive(theyDid: string): string[] {
  return withEndings(theyDid.slice(0, -'ron'.length), 'ra se').flatMap((form) => [
    form,
    ...withEndings(form, 's is n'),
    keepStress(form, `${form}mos`),
  ]);
}

export function conjugate(infinitive: string): Conjugation {
  const isAr = infinitive.endsWith('ar');
  const endings = isAr ? AR_ENDINGS : infinitive.endsWith('er') ? ER_ENDINGS : IR_ENDINGS;
  const join = isAr ? joinAr : joinErOrIr;
  const { plain, stressed, raised } = stemsOf(infinitive);
  const own = irregularitiesOf(infinitive);
  const tense = (name: 'present' | 'subjunctive' | 'imperfect' | 'preterite', stems: string[] = []) =>
    own[name]?.split(' ') ??
    endings[name].split(' ').map((ending, person) => join(stems[person] ?? plain, ending));

  const present = tense('present', [stressed, stressed, stressed, plain, plain, stressed]);
  const subjunctive = own.yo
    ? withEndings(own.yo.slice(0, -1), endings.subjunctive)
    : tense('subjunctive', [stressed, stressed, stressed, raised, raised, stressed]);
  const preterite = own.preteriteStem
    ? strongPreterite(own.preteriteStem)
    : tense('preterite', [plain, plain, raised, plain, plain, raised]);
  const hasOwnVos = /[aeiou]/.test(plain) && infinitive !== 'haber';

  return {
    infinitive,
    gerund: own.gerund ?? join(raised, endings.gerund),
    participle: own.participle ?? join(plain, endings.participle),
    commands: [
      own.command ?? present[2],
      subjunctive[2],
      infinitive === 'ir' ? present[3] : subjunctive[3],
      infinitive.replace(/r$/, 'd'),
      subjunctive[5],
    ],
    tenses: [
      own.yo ?? present[0],
      ...present.slice(1),
      ...(hasOwnVos ? [plain + endings.vos] : []),
      ...subjunctive,
      ...tense('imperfect'),
      ...preterite,
      ...pastSubjunctive(preterite[5]),
      ...withEndings(own.futureStem ?? withoutStressMark(infinitive), FUTURE_AND_CONDITIONAL),
    ],
  };
}
