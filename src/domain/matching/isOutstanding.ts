import {
  ALL_CLEAR_WORDS,
  CONFIRMATIONS,
  DEADLINES,
  DEFERRALS,
  DETERMINERS,
  IMPERATIVES,
  NEGATIONS,
  NEGATIVE_ANSWERS,
  PAST_AUXILIARIES,
  PREDICATE_STARTS,
  PRESENT_AUXILIARIES,
  QUALIFIERS,
  REOPENINGS,
} from './completionCues';
import type { Token } from './tokenizeText';

/** Bounds each scan, so that a long dictated note without punctuation costs linear time. */
const MAX_SCAN_TOKENS = 32;

function getWord(tokens: readonly Token[], index: number): string {
  return tokens[index]?.word ?? '';
}

function startsClause(tokens: readonly Token[], index: number): boolean {
  return tokens[index - 1]?.boundary !== 'none';
}

/** Dictation drops the question mark, so "is it fixed" and "have boiler signed off" are known by word order. */
function startsQuestionOrRequest(tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const nextWord = getWord(tokens, index + 1);
  if (word === 'have' && getWord(tokens, index - 1) === 'to') return true;
  if (!startsClause(tokens, index)) return false;
  if (PAST_AUXILIARIES.has(word)) return DETERMINERS.has(nextWord);
  return PRESENT_AUXILIARIES.has(word) && !PREDICATE_STARTS.has(nextWord);
}

/** "80 percent", "2 of" and "2 out of". */
function endsFraction(tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const previousWord = getWord(tokens, index - 1);
  if (word === 'percent') return previousWord !== '100';
  return word === 'of' && /^\d+$/.test(previousWord === 'out' ? getWord(tokens, index - 2) : previousWord);
}

function isCancelledBefore(tokens: readonly Token[], startIndex: number): boolean {
  let isSameClause = true;
  for (let index = startIndex - 1; index >= startIndex - MAX_SCAN_TOKENS; index -= 1) {
    const token = tokens[index];
    if (!token || token.boundary === 'sentence' || token.boundary === 'question') return false;
    if (token.word === 'but') return false;
    if (DEFERRALS.has(token.word) || endsFraction(tokens, index)) return true;
    if (startsQuestionOrRequest(tokens, index)) return true;
    isSameClause &&= token.boundary === 'none';
    if (isSameClause && NEGATIONS.has(token.word)) return true;
    // "Now" starts a new clause, as in "was not closing now fixed", unless it continues one: "no tap is now fixed".
    if (getWord(tokens, index + 1) === 'now' && !PRESENT_AUXILIARIES.has(token.word)) isSameClause = false;
  }
  return false;
}

/** True for each word of "no leaks" and "no further leaks". */
function isInAllClear(tokens: readonly Token[], index: number): boolean {
  return [index, index - 1, index - 2].some(
    (startIndex) =>
      getWord(tokens, startIndex) === 'no' && ALL_CLEAR_WORDS.has(getWord(tokens, startIndex + 1)),
  );
}

function isCancelledAfter(tokens: readonly Token[], endIndex: number): boolean {
  let isSameClause = true;
  for (let index = endIndex; index < endIndex + MAX_SCAN_TOKENS; index += 1) {
    const previous = tokens[index - 1];
    const token = tokens[index];
    if (isSameClause && previous?.boundary === 'question') return true;
    if (!previous || !token) return false;
    if (REOPENINGS.has(token.word) && !isInAllClear(tokens, index)) return true;
    if (index === endIndex && NEGATIVE_ANSWERS.has(token.word)) return true;

    isSameClause &&= previous.boundary === 'none';
    const isDeadline = previous.word === 'by' && DEADLINES.has(token.word);
    const isOutOf = previous.word === 'out' && token.word === 'of';
    if (isSameClause && (QUALIFIERS.has(token.word) || isDeadline || isOutOf)) return true;
  }
  return false;
}

/**
 * Returns whether a later statement does more than confirm the phrase. No word list covers all the ways to
 * describe a further defect ("now fixed, water coming in"), so any word outside `hitIndexes` and
 * `CONFIRMATIONS` counts as one.
 */
function hasFurtherStatement(
  tokens: readonly Token[],
  endIndex: number,
  hitIndexes: ReadonlySet<number>,
): boolean {
  let isSameStatement = true;
  return tokens.slice(endIndex, endIndex + MAX_SCAN_TOKENS).some(({ word }, offset) => {
    const index = endIndex + offset;
    // Dictation has no punctuation, so "and" or a new verb also starts a statement.
    if (startsClause(tokens, index) || word === 'and' || PRESENT_AUXILIARIES.has(word))
      isSameStatement = false;
    return (
      !isSameStatement && !hitIndexes.has(index) && !CONFIRMATIONS.has(word) && !isInAllClear(tokens, index)
    );
  });
}

/** "Decorator to complete", "complete the sealant" and "now complete the sealant". */
function isCommand(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  const hasObject = !startsClause(tokens, endIndex) && endIndex < tokens.length;
  if (
    hasObject &&
    IMPERATIVES.has(getWord(tokens, endIndex - 1)) &&
    DETERMINERS.has(getWord(tokens, endIndex))
  ) {
    return true;
  }
  if (!IMPERATIVES.has(getWord(tokens, startIndex))) return false;
  const previousWord = getWord(tokens, startIndex - 1);
  return previousWord === 'to' || (hasObject && (startsClause(tokens, startIndex) || previousWord === 'and'));
}

/** "Door closed. Out of square" does not hold the phrase "closed out". */
function spansClauses(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  // The full stops of an abbreviation such as "N.F.A." end no sentence.
  return tokens
    .slice(startIndex, endIndex - 1)
    .some(({ word, boundary }) => word.length > 1 && boundary !== 'none');
}

/**
 * Returns whether the note negates, defers or questions the phrase `tokens[startIndex..endIndex)`. A doubtful
 * case counts as outstanding: a missed done status costs a tap, and a wrong one hides open work from a client.
 * `hitIndexes` holds the indexes of the tokens that match any list item.
 *
 * | Note                          | "fixed" is outstanding |
 * |-------------------------------|------------------------|
 * | hinge fixed                   | false                  |
 * | was not closing, now fixed    | false                  |
 * | hinge not fixed               | true                   |
 * | to be eased, oiled and fixed  | true                   |
 * | fixed but still squeaks       | true                   |
 * | fixed. Door still binds       | true                   |
 * | fixed?                        | true                   |
 */
export function isOutstanding(
  tokens: readonly Token[],
  startIndex: number,
  endIndex: number,
  hitIndexes: ReadonlySet<number>,
): boolean {
  return (
    spansClauses(tokens, startIndex, endIndex) ||
    isCancelledBefore(tokens, startIndex) ||
    isCancelledAfter(tokens, endIndex) ||
    isCommand(tokens, startIndex, endIndex) ||
    // A phrase that starts the note labels what follows: "Signed off: kitchen tap".
    (startIndex > 0 && hasFurtherStatement(tokens, endIndex, hitIndexes))
  );
}
