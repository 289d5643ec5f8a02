import type { Equipment } from '@/lib/api/generated/types.gen';
import { normalizeName } from '@/lib/domain/search-words';

/**
 * The words for equipment in the six languages. A phrase comes before the words inside it, and a
 * "barra fixa" is a pull-up bar. "Loaded" stays in the name, because the loads of a plate-loaded
 * machine are not comparable with those of a weight stack.
 */
const EQUIPMENT_WORDS: [Equipment, string][] = [
  [
    'smith_machine',
    '(maquina |machine )?smith( ?machine| ?maschine)?|multi(presse|power)|barre guidee|(جهاز )?سميث',
  ],
  ['ez_bar', '(ez|sz) ?(bar|stange|hantel)?|barr[ae] (ez|z|w)|(بال|ال)?بار المتعرج'],
  ['trap_bar', '(trap|hex) ?bar|barr[ae] hexagonale?|تراب بار'],
  ['machine', 'machine|plate(?= loaded)|maschine|maquina|gerat|(بال|ال)?جهاز'],
  ['barbell', 'barbell|bb|langhantel|barr[ae](?! fi[xj])|(بال|ال)?بار'],
  ['dumbbell', 'dumb?bells?|db|kurzhanteln?|mancuernas?|halter(es?)?|(بال|ال)?دمبل'],
  ['kettlebell', 'kettlebells?|kb|pesa rusa|kugelhantel'],
  ['cable', 'cables?|kabel(zug)?|polea|poulie|polia|cabo|(بال|ال)?(كابل|كيبل)'],
  ['band', '(resistance )?band|(banda|bande|faixa)( elastica)?|elasti(que|co)|widerstandsband'],
  ['plate', 'plate|disco|disque|anilha|(hantel)?scheibe'],
  [
    'bodyweight',
    'body ?weight|weighted|co[mn] peso( anadido)?|peso corporal|poids du corps|lestee?s?|korpergewicht|gewichtet',
  ],
];

const EQUIPMENT_PATTERNS = EQUIPMENT_WORDS.map(
  ([equipment, words]) => [equipment, new RegExp(` (${words})(?= )`, 'g')] as const,
);

/** Alternative spellings of English words, and the spelling that a key uses. */
const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/\b(push|pull|chin|sit|step|press|cross|skull) (up|down|over|crusher)(?=s?\b)/g, '$1$2'],
  [/\b(flyes?|flies)\b/g, 'fly'],
  [/\b(crunch|press)es\b/g, '$1'],
  [/\bone (arm|leg)\b/g, 'single $1'],
  [/\bsitting\b/g, 'seated'],
];

const ASSISTED_WORD = /assist|asistid|unterstutz|مساعد/;

const FILLER_WORDS = new Set(
  'the with on con de del en la el al a au aux avec du des mit am an der com na no em'.split(' '),
);

/** "Low to high" and "high to low" are different movements with the same words. */
const DIRECTION_WORD = /^(low|high|up|down|bajo|alto|abajo|arriba|bas|haut|unten|oben|baixo|cima)$/;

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
  for (const [pattern, replacement] of SPELLINGS) text = text.replace(pattern, replacement);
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

export function isAssistedName(name: string): boolean {
  return ASSISTED_WORD.test(normalizeName(name));
}
