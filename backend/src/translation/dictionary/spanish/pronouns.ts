import { conjugate, infinitiveOf } from './conjugate';
import { keepStress } from './stress';

const PERSONS = ['me', 'te', 'se', 'nos', 'os'];
const OBJECTS = ['lo', 'la', 'los', 'las', 'le', 'les'];
const PRONOUNS = [...PERSONS, ...OBJECTS, ...PERSONS.flatMap((first) => OBJECTS.map((last) => first + last))];

/** "Estela" is a name, not a command. */
const TAKES_NO_OBJECT = /^(?:ser|estar|ir|haber)$/;

export function detachPronouns(word: string): { host: string; pronouns: string }[] {
  return PRONOUNS.filter((pronouns) => word.endsWith(pronouns)).flatMap((pronouns) => {
    const host = word.slice(0, -pronouns.length);
    const hosts = [host];
    if (host.endsWith('mo')) hosts.push(`${host}s`);
    if (pronouns.startsWith('os')) hosts.push(`${host}d`);
    return hosts.map((each) => ({ host: each, pronouns }));
  });
}

/** A letter falls in "vámonos", "démoselo" and "sentaos". */
function join(host: string, pronouns: string): string {
  const losesLetter = /mos (?:nos|se)|d os/.test(`${host} ${pronouns}`);
  return keepStress(host, (losesLetter ? host.slice(0, -1) : host) + pronouns);
}

export function attachPronouns(verb: string, pronouns: string): string[] {
  const { infinitive, gerund, commands } = conjugate(infinitiveOf(verb));
  const [tu, usted, nosotros, vosotros, ustedes] = commands;
  // A reflexive pronoun belongs to one person: "cómete" and "cómase" are words, "cómate" is not.
  let fitting = commands;
  if (pronouns.startsWith('te')) fitting = [tu, nosotros];
  if (pronouns.startsWith('os')) fitting = [vosotros];
  if (pronouns === 'se') fitting = [usted, ustedes];
  if (TAKES_NO_OBJECT.test(infinitive) && OBJECTS.includes(pronouns)) fitting = [];
  const lacksItsPronoun = verb !== infinitive && OBJECTS.includes(pronouns);
  return lacksItsPronoun ? [] : [infinitive, gerund, ...fitting].map((host) => join(host, pronouns));
}
