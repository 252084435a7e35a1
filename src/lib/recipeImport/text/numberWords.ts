// Rewrites the times and counts that a method spells out as digits.
import { sumBy } from '../../math';

const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
  zwei: 2,
  drei: 3,
  vier: 4,
  fünf: 5,
  sechs: 6,
  zehn: 10,
  zwölf: 12,
};
const NUMBER_WORD = Object.keys(NUMBER_WORDS).join('|');
/** "twenty" or "forty-five". */
const SPELLED_NUMBER = new RegExp(
  `\\b(?:${NUMBER_WORD})(?:(?<=ty)[- ](?:${NUMBER_WORD}))?\\b`,
  'gi',
);
const HALF_HOUR =
  /\b(?:(?:a )?half(?: an)?[ -]hour|halbe stunde|demi-heure|mezz['’]ora|media hora)/gi;
const ONE_HOUR =
  /\b(?:(?:an|another|(?<=every|first))\b ?hour|eine stunde|une heure|un['’]ora|una hora)\b/gi;

function convertToDigits(spelledNumber: string): string {
  const words = spelledNumber.toLowerCase().split(/[- ]/);
  return String(sumBy(words, (word) => Number(NUMBER_WORDS[word])));
}

export function replaceNumberWords(text: string): string {
  return text
    .replace(SPELLED_NUMBER, convertToDigits)
    .replace(/\b(\d+) and a half\b/gi, '$1.5')
    .replace(HALF_HOUR, '30 min')
    .replace(ONE_HOUR, ' 1 hour')
    .replace(/(\d)( hours?) and a half/gi, '$1.5$2')
    .replace(/\b(?:twice|zweimal)\b/gi, '2 times')
    .replace(/\bdreimal\b/gi, '3 times')
    .replace(/ +/g, ' ');
}
