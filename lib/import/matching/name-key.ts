import type { Equipment } from '@/lib/api/generated/types.gen';

/**
 * The words for equipment in the six languages. A phrase comes before the words inside it, and a
 * "barra fixa" is a pull-up bar.
 */
const EQUIPMENT_WORDS: [Equipment, string][] = [
  [
    'smith_machine',
    '(maquina |machine )?smith( ?machine| ?maschine)?|multi(presse|power)|barre guidee|(جهاز )?سميث',
  ],
  ['ez_bar', '(ez|sz) ?(bar|stange|hantel)?|barr[ae] (ez|z|w)|(بال|ال)?بار المتعرج'],
  ['trap_bar', '(trap|hex) ?bar|barr[ae] hexagonale?|تراب بار'],
  ['machine', 'plate loaded|machine( plates)?|maschine|maquina|gerat|(بال|ال)?جهاز'],
  ['barbell', 'barbell|bb|langhantel|barr[ae](?! fi[xj])|(بال|ال)?بار'],
  ['dumbbell', 'dumb?bells?|db|kurzhanteln?|mancuernas?|halter(es?)?|(بال|ال)?دمبل'],
  ['kettlebell', 'kettlebells?|kb|pesa rusa|kugelhantel'],
  ['cable', 'cables?|kabel(zug)?|polea|poulie|polia|cabo|(بال|ال)?(كابل|كيبل)'],
  ['band', '(resistance )?band|(banda|bande|faixa)( elastica)?|elasti(que|co)|widerstandsband'],
  ['plate', 'plate|disco|disque|anilha|(hantel)?scheibe'],
  ['bodyweight', 'body ?weight|weighted|com peso|peso corporal|poids du corps|korpergewicht'],
];

const EQUIPMENT_PATTERNS = EQUIPMENT_WORDS.map(
  ([equipment, words]) => [equipment, new RegExp(` (${words})(?= )`, 'g')] as const,
);

const FILLER_WORDS = new Set(
  'the with on con de del en la el al a au aux avec du des mit am an der com na no em'.split(' '),
);

/** "Low to high" and "high to low" are different movements with the same words. */
const DIRECTION_WORD = /^(low|high|up|down|bajo|alto|abajo|arriba|bas|haut|unten|oben|baixo|cima)$/;

/** Returns lower-case words without accents or punctuation. Equal text names the same exercise. */
export function normalizeName(name: string): string {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0640'’]/g, '')
    .replaceAll('ß', 'ss')
    .match(/[\p{L}\p{M}\p{N}\p{So}+]+/gu);
  return words?.join(' ') ?? name;
}

function toSingular(word: string): string {
  return word.length > 2 ? word.replace(/([^s])s$/, '$1') : word;
}

export interface NameKey {
  /** The words that are not equipment, independent of their order and of plural endings. */
  movement: string;
  equipment: Equipment[];
}

export function getNameKey(name: string): NameKey {
  let text = ` ${normalizeName(name)} `;
  const equipment: Equipment[] = [];
  for (const [item, pattern] of EQUIPMENT_PATTERNS) {
    const remainder = text.replace(pattern, '');
    if (remainder !== text) equipment.push(item);
    text = remainder;
  }
  const words = text
    .split(' ')
    .filter((word) => word !== '' && !FILLER_WORDS.has(word))
    .map(toSingular);
  const directions = words.filter((word) => DIRECTION_WORD.test(word));
  return { movement: [...words.sort(), ...directions].join(' '), equipment };
}

export function statesEquipment(name: string): boolean {
  return getNameKey(name).equipment.length > 0;
}
