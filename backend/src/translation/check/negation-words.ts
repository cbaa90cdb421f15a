import type { Language } from '@lorito/contract';
import { anyOf } from '../words';

/** These are all matched against folded text. */
type Patterns = Record<Language, RegExp>;

function patterns(en: string, es: string): Patterns {
  const pattern = (words: string): RegExp => new RegExp(`(?<![a-z])${anyOf(words)}(?![a-z])`, 'g');
  return { en: pattern(en), es: pattern(es) };
}

export const NEGATOR = patterns(
  "not no never none nothing nobody nowhere neither nor without cannot [a-z]{2,6}n't prohibited forbidden",
  'no nunca jamas nada nadie ningun[oa]? ni tampoco sin prohibid[oa]s? prohiben?',
);

/** After another negator in their clause these only agree with it: "no veo nada". */
export const AGREEING = /^(?:nunca|jamas|nada|nadie|ningun[oa]?|ni|tampoco|nor)$/;

/** What comes before one of those when it negates a verb by itself: "que nadie vio", but not "veo nada". */
export const BEFORE_VERB =
  /(?:^|[^a-z ] ?|\b(?:que|pero|y|porque|si|cuando|aunque|casi|ya|yo|el|ella|usted|tu|a|en|de|por|para|con|bajo|hoy|aqui) )$/;
/** English that may translate one of them wherever it stands. */
export const NEGATES_NO_VERB = /\b(?:no|none|nothing|nobody|nowhere|neither|not (?:even|a|one|at))\b/;

/** The "no" that answers a question, and negates no verb. */
export const ANSWER_NO = patterns(
  '(?:no|nope|nah)(?=[,.;:!?]|$|_(?:thanks|thank|sir|i|it|we|you|he|she|they|that|no)\\b)',
  '(?<!¿|que_|[oy]_|si_|ya_|aun_|todavia_|ahora_|hoy_)no(?=[,.;:!]|$|_(?:gracias|senora?|no)\\b)',
);

/** Phrases whose negator denies nothing, so that a translation may have one or not. */
export const IDLE = patterns(
  `(?<=,_)[a-z]{2,6}n't_[a-z]{1,5}\\? no\\.?_?\\d or_not no_(?:matter|wonder|doubt|way|problem|worries|sooner) never_mind
  not_(?:only|just) why_don't (?:don't|wouldn't)_mind can't_wait if_not nothing_but no_(?:more|longer|later|less|fewer)_than`,
  `(?<=¿|,_)no\\? no\\.?_?\\d o_no sin_(?:dudas?|lugar_a|vida|querer|parar|cesar|falta|importar|peligro|problemas?|compromiso)
  no_(?:solo|solamente|mas|importa|hay_de_que|dudes?|pasa_nada|tanto|me_digas?|vaya_a|(?:tard|dej|par)[a-z]{1,4}_(?:de|en))
  (?:de|que|por|la|antes_de_[a-z]{2,15})_nada que_jamas (?<=\\bque_(?:he|has?|hemos|han|haya)_[a-z]{3,12}_)(?:nunca|jamas) nada_menos (?<=(?:mas|mejor|peor)_(?:[a-z]{1,15}_)?)que_(?:nunca|nadie|ningun[oa]?) no_(?:es|son)_mas_que nada_mas (?:si|como)_no(?=[,.!]|$) hasta_que_no a_no_ser por_que_no (?:que|como)_(?:nunca|nadie)(?=[,.!]|$)`,
);

/**
 * Words that hold a negation, and so may translate one: "unable" for "no puede". A word does not count
 * when the other sentence has one from the same row, since that is then what it translates.
 */
export const IMPLIED = [
  patterns(
    `un(?!der|i[tvofq]|cle\\b|til|less)[a-z-]{3,} non[a-z]* dis(?:l|ag|ab|all|cont|hon|reg|sat|ob|app?r)[a-z]+ (?!unless|bless)[a-z]{2,}less(?:ly|ness)?
    i(?:mpos|mpat|mpol|mprop|lleg|rre|nval|ncorr|ncomp|nsuf|nad|nacc|nact|nab|ncap|nexp|nedi|neli|nvis|nappr|neff|ndef|nev|nfreq)[a-z]+
    misund[a-z]+ asymptomatic`,
    `des(?:con|emp|af|ag|ap|hon|ig|ob|ord|prot)[a-z]{3,} asintomatic[oa]s? exent[oa]s? nul[oa]
    i(?:mpos|mpac|mprob|mpre[dv]|leg|rre|nval|nco[rmn]|nsuf|nad|nac|ncap|nex|nvis|nap|nef|nde[fs]|nev|nneces|nutil|njust|nseg|nus|nes[tp]|nalam|ndol|ncier|nmov|limit|nofen|nolv|nfel)[a-z]*`,
  ),
  patterns(
    'unless except instead rather_than other_than otherwise against',
    'a_menos salvo excepto en_lugar contrario contra',
  ),
  patterns(
    'lack[a-z]* miss(?:e[ds]|ing) fail(?:s|ed|ing|ure)? absen[a-z]+ zero (?:sold|r[au]n|running|runs)_out',
    'falt[a-z]+ carec[a-z]+ ausen[a-z]+ cero agot[a-z]+ se_acab[a-z]+ fall[oa][a-z]{0,3} fracas[a-z]+',
  ),
  patterns(
    'avoid[a-z]* refus[a-z]* den(?:y|ie[sd]) prevent[a-z]* ban(?:s|ned)? prohibit(?:s|ing)? forb(?:ids?|ade) ignor[a-z]+ skip declin[a-z]+',
    'evit[a-z]+ imp[ie]d[a-z]+ nieg[a-z]+ neg(?:o|ar|aron|ado) prohib(?:ir[a-z]*|i[oa]|ieron|icion) rechaz[a-z]+ ignor[a-z]+ preven[a-z]+',
  ),
  patterns('hardly barely scarcely rare(?:ly)? seldom few', 'apenas rar[oa]s? (?<!un_)poc[oa]s?'),
  patterns('wrong mistaken', 'equivoc[a-z]+ mal'),
];

/** Wording of each language that the other says with a negator. It counts only when that wording is there too. */
export const SAID_NEGATIVELY: Record<Language, Patterns[]> = {
  en: [
    patterns('[a-z]*free out plain black still flat lost blank blind clear bare nonstop decaf', 'sin'),
    patterns('out_of gone', 'no_(?:[a-z]+_)?(?:quedan?|hay|tenemos|tengo|esta[a-z]*)'),
    patterns('or', '(?<=[,;]_)ni'),
    patterns('only just', 'mas_que sino'),
    patterns('(?:keep|stay)_(?:off|out|away|clear) kept|keeps?_[a-z]+_(?:from|awake|up)', 'no prohibid[oa]'),
    patterns('down dead broken out off', 'no_(?:funciona[n]?|sirve[n]?|prende|enciende|hay)'),
    patterns('make_sure remember', 'no_(?:se_|te_)?olvide[sn]?'),
    patterns('different distinct', 'no_(?:[a-z]+_){1,2}(?:lo_mismo|igual(?:es)?)'),
    patterns('yet_to still', '(?:aun|todavia)_no sigue_sin'),
  ],
  es: [
    patterns("[a-z]+n't_(?:care|matter)", 'da_(?:igual|lo_mismo)'),
    patterns('nothing no nobody', 'vaci[oa]s?'),
    patterns('not_until', 'solo recien'),
    patterns('no_longer anymore', 'dej[a-z]+_de'),
    patterns("(?:don't|not)_forget", 'recuerd[ae]n? acuerd[ae][st]e'),
  ],
};
