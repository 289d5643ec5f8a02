/**
 * The shortest start of each month's name, January first, in the Latin-script languages of Europe,
 * Turkish, Indonesian, Russian, Ukrainian, Greek, Arabic, Hebrew and Hindi. A word belongs to the
 * month with the longest stem that starts it: "marraskuu" is November, although "mar" is March.
 */
const MONTH_STEMS = [
  'jan jän ene gen ian sty led oca tammi янв січ ιαν يناير ינו जन',
  'feb fev fév lut úno şub helmi фев лют φεβ فبراير פבר फ़र फर',
  'mar mär már mrz mrt maa mac bře мар бер μαρ μάρ مارس מרץ मार्च',
  'apr ápr abr avr kwi dub nis huhti апр кві απρ أبريل ابريل אפר अप्र',
  'may mai maj máj mag mei kvě touko май мая тра μαΐ μαι μαϊ μάι مايو מאי मई',
  'jun jún juin giu iun cze čvn červen června haz kesä июн чер ιουν ιούν يونيو יונ जून',
  'jul júl juil lug iul lip čvc červenec července tem heinä июл лип ιουλ ιούλ يوليو יול जुल',
  'aug ag aoû ogo sie srp ağu elo авг сер αυγ αύγ أغسطس اغسطس אוג अग',
  'sep set szept wrz zář eyl syys сен вер σεπ سبتمبر ספט सित',
  'oct okt out ott paź říj eki loka окт жов οκτ أكتوبر اكتوبر אוק अक्',
  'nov noi lis kas marras ноя лис νοε νοέ نوفمبر נוב नव',
  'dec déc dez des dic dis gru pro ara joulu дек гру δεκ ديسمبر דצמ दिस',
];

const STEMS_BY_LENGTH = MONTH_STEMS.flatMap((stems, monthIndex) =>
  stems.split(' ').map((stem) => ({ stem: stem.normalize('NFKC'), month: monthIndex + 1 })),
).sort((first, second) => second.stem.length - first.stem.length);

/** Returns 1 to 12 for a folded word that names a month. */
export function findMonth(word: string): number | undefined {
  // Hebrew attaches its preposition to the month's name.
  const name = word.replace(/^ב/, '');
  return STEMS_BY_LENGTH.find(({ stem }) => name.startsWith(stem))?.month;
}
