const NON_ASCII = /[^ -~]/;
const STYLISED_SYMBOL = /[!$&+@]/;

/** Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. */
const COMBINING_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** Everything outside the blocks that hold letters and digits. */
const SEPARATORS =
  /[^a-z0-9\u00df-\u1fff\u2c00-\u2dff\u3040-\u30fa\u30fc-\ud7ff]+/g;

/** Rewrites symbols that stand for letters, as in P!nk and A$AP. Every character keeps its index. */
export function replaceStylisedSymbols(text: string): string {
  return text
    .replace(/([a-z])!(?=[a-z])/gi, '$1i')
    .replace(/([a-z])@(?=[a-z])/gi, '$1a')
    .replace(/\$/g, 's')
    .replace(/ \+ /g, ' & ');
}

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, letter =>
      String.fromCharCode(letter.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/** Lower-cases `text`, removes accents, and turns each run of punctuation into one space. */
export function foldText(text: string): string {
  // Most names need neither step, and each regular expression is slow on Hermes.
  const spelledText = STYLISED_SYMBOL.test(text)
    ? replaceStylisedSymbols(text).replace(/&/g, ' and ')
    : text;
  const lowerCaseText = NON_ASCII.test(text)
    ? foldUnicode(spelledText)
    : spelledText.toLowerCase();
  return lowerCaseText.replace(SEPARATORS, ' ');
}

export interface NormalizedText {
  /** The words, with a space on both sides of each: " ac dc ". */
  spaced: string;
  /** The words without spaces: "acdc". */
  compact: string;
}

export function normalizeText(text: string): NormalizedText {
  const words = foldText(text).trim();
  return {spaced: ` ${words} `, compact: words.split(' ').join('')};
}
