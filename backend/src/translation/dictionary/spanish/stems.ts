import { wordSet } from '../../words';

const E_TO_IE = wordSet(`
  acertar adherir advertir alentar apretar arrendar arrepentir ascender atender atravesar calentar cegar cerrar
  comenzar concertar confesar consentir convertir defender descender desconcertar despertar desplegar diferir
  digerir divertir empezar encender encerrar entender enterrar extender fregar gobernar helar herir hervir
  ingerir interferir invertir manifestar mentir merendar negar nevar pensar perder plegar preferir presentir
  quebrar querer recalentar recomendar referir regar requerir reventar sembrar sentar sentir sugerir temblar
  tender tentar transferir tropezar verter`);

const O_TO_UE = wordSet(`
  absolver acordar acostar almorzar apostar aprobar avergonzar cocer colar colgar comprobar conmover consolar
  contar costar demostrar descolgar descontar devolver disolver doler dormir encontrar envolver escocer
  esforzar forzar llover moler morder morir mostrar mover poder probar promover recordar recostar reforzar
  remover renovar reprobar resolver revolver rodar rogar soler soltar sonar soñar torcer tostar tronar volar
  volcar volver`);

const E_TO_I = wordSet(`
  competir concebir conseguir corregir derretir despedir desvestir elegir expedir gemir impedir medir pedir
  perseguir proseguir regir rendir reñir repetir seguir servir teñir vestir`);

const STRESSED_I = wordSet(`
  ampliar confiar criar desafiar desconfiar desviar enfriar enviar espiar esquiar fiar fotografiar guiar liar
  resfriar rociar vaciar variar averiar extraviar`);

const OTHER_STRESSED = new Map(
  Object.entries({
    jugar: 'jueg',
    oler: 'huel',
    adquirir: 'adquier',
    prohibir: 'prohíb',
    reunir: 'reún',
    aislar: 'aísl',
    rehusar: 'rehús',
  }),
);

export interface Stems {
  plain: string;
  /** Where the stem bears the stress: "siento". */
  stressed: string;
  /** In the gerund and its kin of "-ir" verbs: "sintiendo". */
  raised: string;
}

export function stemsOf(infinitive: string): Stems {
  const plain = infinitive.slice(0, -2);
  const change = (vowel: string, stressed: string, raised = vowel): Stems => {
    const at = plain.lastIndexOf(vowel);
    const put = (letters: string) => plain.slice(0, at) + letters + plain.slice(at + 1);
    return { plain, stressed: put(stressed), raised: /[ií]r$/.test(infinitive) ? put(raised) : plain };
  };
  if (E_TO_IE.has(infinitive)) return change('e', 'ie', 'i');
  if (O_TO_UE.has(infinitive)) return change('o', plain.includes('gon') ? 'üe' : 'ue', 'u');
  if (E_TO_I.has(infinitive)) return change('e', 'i', 'i');
  if (infinitive.endsWith('eír')) return change('e', 'í', 'i');
  if (STRESSED_I.has(infinitive)) return change('i', 'í');
  if (/[^cg]uar$/.test(infinitive)) return change('u', 'ú');
  return { plain, stressed: OTHER_STRESSED.get(infinitive) ?? plain, raised: plain };
}
