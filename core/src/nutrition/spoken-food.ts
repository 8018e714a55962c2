import { parseDecimal, roundTo } from '../text/numbers';

export interface SpokenFood {
  name: string;
  /** Null when no weight was said. A count or a volume is not guessed into one. */
  grams: number | null;
}

const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';
const WORD_VALUES = new Map([
  ...SMALL.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
]);

const UNITS: [RegExp, number][] = [
  [/^(g|gr|grams?|grammes?)$/, 1],
  [/^(kg|kilos?|kilograms?|kilogrammes?)$/, 1000],
  [/^(oz|ounces?)$/, 28.35],
  [/^(lbs?|pounds?)$/, 453.6],
];

const FRACTIONS = new Map([
  ['half', 0.5],
  ['quarter', 0.25],
]);

const bare = (word: string): string => word.toLowerCase().replace(/[.,!?]+$/, '');
const gramsPerUnit = (word: string): number | undefined => UNITS.find(([names]) => names.test(word))?.[1];

/** A comma before exactly three digits groups thousands, as English recognizers write them. */
const valueOf = (word: string): number | null =>
  WORD_VALUES.get(word) ?? parseDecimal(word.replace(/^([1-9]\d?),(\d{3})$/, '$1$2'));

const isNumberWord = (word: string): boolean =>
  valueOf(word) !== null || FRACTIONS.has(word) || /^(hundred|thousand|point|and|an?|of)$/.test(word);

/** The value of words such as "two hundred and fifty", "one point five" or "half a". Null if they are no one number. */
function numberOf(words: string[]): number | null {
  const point = words.indexOf('point');
  if (point > 0) {
    const [whole, digits] = [numberOf(words.slice(0, point)), words.slice(point + 1).map(valueOf)];
    return whole === null || digits.includes(null) ? null : parseDecimal(`${whole}.${digits.join('')}`);
  }
  const parts = words.filter((word) => !/^(and|an?|of)$/.test(word));
  if (parts.length === 0) return /^an?$/.test(words.join(' ')) ? 1 : null;
  let [thousands, rest, room] = [0, 0, Infinity];
  for (const [index, word] of parts.entries()) {
    const value = valueOf(word) ?? FRACTIONS.get(word);
    if (word === 'thousand') [thousands, rest, room] = [(rest || 1) * 1000, 0, 1000];
    else if (word === 'hundred') [rest, room] = [(rest || 1) * 100, 100];
    else if (value === undefined || value < 0 || value >= room) return null;
    else if (index > 0 && FRACTIONS.has(word) && !words.includes('and')) rest *= value;
    else [rest, room] = [rest + value, TENS.split(' ').includes(word) ? 10 : 1];
  }
  return thousands + rest;
}

function nameOf(words: string[]): string {
  const name = words
    .join(' ')
    .replace(/^((i|just|had|ate|add|about|around|roughly|of|some)(\s+|$))+/i, '')
    .replace(/(^|\s)(about|around|roughly)$/i, '')
    .replace(/[\s.,!?]+$/, '');
  return name.charAt(0).toUpperCase() + name.slice(1);
}

const LONGEST_NUMBER_WORDS = 10;

/** Takes the first weight out of an English sentence such as "200 grams of rice". The rest is the food's name. */
export function parseSpokenFood(transcript: string): SpokenFood {
  const words = transcript
    .replace(/(\d)(k?g|grams?|oz|lbs?)\b/gi, '$1 $2')
    .replace(/(ty)-(?=[a-z])/gi, '$1 ')
    .split(/\s+/)
    .filter(Boolean);
  const plain = words.map(bare);
  for (const [unitAt, word] of plain.entries()) {
    const scale = gramsPerUnit(word);
    if (scale === undefined) continue;
    // The longest run of words before the unit that reads as one number is the amount.
    for (let start = Math.max(0, unitAt - LONGEST_NUMBER_WORDS); start < unitAt; start++) {
      const run = plain.slice(start, unitAt);
      const amount = run.every(isNumberWord) ? numberOf(run) : null;
      if (amount === null || !Number.isFinite(amount * scale * 10)) continue;
      const after = words.slice(plain[unitAt + 1] === 'of' ? unitAt + 2 : unitAt + 1);
      return { name: nameOf([...words.slice(0, start), ...after]), grams: roundTo(amount * scale, 1) };
    }
  }
  return { name: nameOf(words), grams: null };
}
