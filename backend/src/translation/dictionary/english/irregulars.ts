import { wordSet } from '../../words';
import { formTable } from '../form-table';

/** Verbs that take no regular ending at all. */
export const AUXILIARIES = formTable(`
  be am is are was were been being, have has had having, can could cannot, may might, will would, must,
  shall, should, ought`);

export const PAST_FORMS = formTable(`
  arise arose arisen, awake awoke awoken, bear bore borne, beat beaten, become became, begin began begun,
  bend bent, bet, bind bound, bite bit bitten, bleed bled, blow blew blown, break broke broken, breed bred,
  breastfeed breastfed, bring brought, broadcast, build built, burn burned burnt, burst, buy bought, cast,
  catch caught, choose chose chosen, cling clung, come came, cost, creep crept, cut, deal dealt, dig dug,
  dive dived dove, do did done, draw drew drawn, dream dreamed dreamt, drink drank drunk, drive drove driven,
  eat ate eaten, fall fell fallen, feed fed, feel felt, fight fought, find found, fit fitted, flee fled,
  fly flew flown, forbid forbade forbidden, foresee foresaw foreseen, forget forgot forgotten,
  forgive forgave forgiven, freeze froze frozen, get got gotten, give gave given, go went gone, grind ground,
  grow grew grown, hang hung hanged, hear heard, hide hid hidden, hit, hold held, hurt, keep kept,
  kneel knelt kneeled, know knew known, lay laid, lead led, lean leaned leant, leap leaped leapt,
  learn learned learnt, leave left, lend lent, let, lie lied lay lain, light lit lighted, lose lost, make made,
  mean meant, meet met, mistake mistook mistaken, misunderstand misunderstood, overcome overcame,
  overtake overtook overtaken, pay paid, prove proved proven, put, quit, read, rebuild rebuilt,
  ride rode ridden, ring rang rung, rise rose risen, run ran, say said, see saw seen, seek sought, sell sold,
  send sent, set, sew sewed sewn, shake shook shaken, shine shone shined, shoot shot, show showed shown,
  shrink shrank shrunk, shut, sing sang sung, sink sank sunk, sit sat, sleep slept, slide slid,
  smell smelled smelt, sow sowed sown, speak spoke spoken, speed sped speeded, spell spelled spelt,
  spend spent, spill spilled spilt, spin spun, spit spat, split, spoil spoiled spoilt, spread, stand stood,
  steal stole stolen, stick stuck, sting stung, stink stank stunk, strike struck, swear swore sworn,
  sweep swept, swell swelled swollen, swim swam swum, swing swung, take took taken, teach taught,
  tear tore torn, tell told, think thought, throw threw thrown, undergo underwent undergone,
  understand understood, undertake undertook undertaken, undo undid undone, upset, wake woke woken,
  wear wore worn, weave wove woven, weep wept, wet wetted, win won, withdraw withdrew withdrawn,
  write wrote written`);

export const PLURALS = formTable(`
  man men, woman women, child children, grandchild grandchildren, person people persons, foot feet,
  tooth teeth, goose geese, mouse mice, louse lice, ox oxen, sheep, deer, calf calves, half halves,
  knife knives, leaf leaves, life lives, loaf loaves, scarf scarves, shelf shelves, thief thieves, wife wives,
  housewife housewives, midwife midwives, wolf wolves, potato potatoes, tomato tomatoes, hero heroes,
  echo echoes, mosquito mosquitoes mosquitos, mango mangoes mangos, volcano volcanoes, tornado tornadoes,
  stomach stomachs, quiz quizzes, analysis analyses, crisis crises, diagnosis diagnoses, thesis theses,
  hypothesis hypotheses, basis bases, criterion criteria, phenomenon phenomena, fungus fungi,
  cactus cacti cactuses, human humans, german germans, news`);

export const COMPARATIVES = formTable(`
  good better best, well better best, bad worse worst, far farther farthest further furthest, shy shyer shyest,
  quiet quieter quietest, clever cleverer cleverest, polite politer politest, common commoner commonest`);

/** Short words whose "-er" would be another word, or none: "number" is not more numb. */
export const NOT_COMPARED = wordSet(`
  numb own off live on in out up down left right main next last first past dead due just lost real wrong
  drunk broke front back top prime born mere male foul spare worth stuck closed dutch french`);

export const COMPARED_ADVERBS = wordSet('soon fast hard late early near far well long loud');

/** Verbs of several syllables that stress the last, and so double its consonant. */
export const STRESSED_ON_LAST = wordSet(`
  admit begin commit compel control emit equip expel forbid forget kidnap occur omit patrol permit prefer
  program rebel refer regret submit transfer transmit unplug unwrap upset`);

/** Nouns that English does not count, though Spanish counts theirs: "muebles" is "furniture". */
export const UNCOUNTED = wordSet(`
  advice asparagus baggage broccoli cattle clothing cutlery damage data equipment evidence fish food furniture
  garbage garlic gossip hair homework information jewelry knowledge lettuce lightning luggage merchandise news
  police progress research salmon seafood seaweed shellfish shrimp spinach squid thunder toast trash trout
  underwear weather work`);
