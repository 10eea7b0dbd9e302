const CARDINALS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

interface NumberWord {
  value: number;
  isOrdinal: boolean;
}

const NUMBER_WORDS = new Map<string, NumberWord>();
CARDINALS.split(' ').forEach((word, value) => NUMBER_WORDS.set(word, { value, isOrdinal: false }));
ORDINALS.split(' ').forEach((word, value) => NUMBER_WORDS.set(word, { value, isOrdinal: true }));
TENS.split(' ').forEach((word, index) => {
  const value = (index + 2) * 10;
  NUMBER_WORDS.set(word, { value, isOrdinal: false });
  NUMBER_WORDS.set(word.replace(/y$/, 'ieth'), { value, isOrdinal: true });
});

interface SpokenNumber extends NumberWord {
  /** Index of the first word after the number. */
  endIndex: number;
}

function readBelowHundred(words: readonly string[], index: number): SpokenNumber | null {
  const first = NUMBER_WORDS.get(words[index] ?? '');
  if (!first) return null;
  const unit = first.value >= 20 && !first.isOrdinal ? NUMBER_WORDS.get(words[index + 1] ?? '') : undefined;
  return unit && unit.value >= 1 && unit.value <= 9
    ? { value: first.value + unit.value, isOrdinal: unit.isOrdinal, endIndex: index + 2 }
    : { ...first, endIndex: index + 1 };
}

function readSpokenNumber(words: readonly string[], index: number): SpokenNumber | null {
  const head = readBelowHundred(words, index);
  if (!head || head.isOrdinal) return head;
  const separator = words[head.endIndex];
  if (separator !== 'hundred' && separator !== 'oh') return head;

  const tailIndex = head.endIndex + (words[head.endIndex + 1] === 'and' ? 2 : 1);
  const tail = readBelowHundred(words, tailIndex);
  if (tail) return { ...tail, value: head.value * 100 + tail.value };
  return separator === 'hundred' ? { ...head, value: head.value * 100, endIndex: head.endIndex + 1 } : head;
}

/**
 * Reads the number that starts at `words[index]`, or returns null. "02" and "two" give "2"; "21st" and
 * "twenty first" give "21th"; "one hundred and four" and "one oh four" give "104".
 */
export function readNumber(
  words: readonly string[],
  index: number,
): { digits: string; endIndex: number } | null {
  const word = words[index] ?? '';
  if (word >= '0' && word < ':') {
    return { digits: word.replace(/^0+(?=\d)/, '').replace(/(st|nd|rd)$/, 'th'), endIndex: index + 1 };
  }
  const spoken = readSpokenNumber(words, index);
  return spoken && { digits: `${spoken.value}${spoken.isOrdinal ? 'th' : ''}`, endIndex: spoken.endIndex };
}
