/** DM Sans advances in em, by class of character. */
const SPACE_WIDTH = 0.266;
const DEFAULT_WIDTH = 0.565;
const ADVANCES = new Map(
  (
    [
      ["ijlI.,:;'’!·", 0.23],
      ['frt1()/', 0.37],
      ['ksvxzJ', 0.5],
      ['obdpqBRX345689', 0.615],
      ['ACDHNUV0', 0.68],
      ['wGOQ&%#', 0.77],
      ['mMW@', 0.9],
    ] as const
  ).flatMap(([characters, width]) => [...characters].map((character) => [character, width] as const)),
);
/** From here on come Chinese, Japanese, Korean and emoji, which are an em wide. */
const FIRST_WIDE_CHARACTER = '\u2e80';

function getWordWidth(word: string): number {
  let width = 0;
  for (const character of word) {
    width += ADVANCES.get(character) ?? (character >= FIRST_WIDE_CHARACTER ? 1 : DEFAULT_WIDTH);
  }
  return width;
}

/** Returns the number of lines to which `text` wraps. `fontSize` and `width` are in pixels. */
export function estimateLineCount(text: string, fontSize: number, width: number): number {
  const lineWidth = width / fontSize;
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    lineCount += 1;
    let usedWidth = 0;
    for (const word of paragraph.split(' ')) {
      const wordWidth = getWordWidth(word);
      if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      // A word that is longer than a line breaks anywhere.
      lineCount += Math.floor(wordWidth / lineWidth);
      usedWidth += (wordWidth % lineWidth) + SPACE_WIDTH;
    }
  }
  return lineCount;
}
