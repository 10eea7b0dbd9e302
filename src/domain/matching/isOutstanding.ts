import type { Token } from './tokenizeText';

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Words that cancel a later phrase of their own clause: "not fixed", "half done", "contractor says done". */
const NEGATIONS = createWordSet(`
  not no never non un nor neither none nothing without cannot cant isnt arent wasnt werent hasnt havent hadnt
  didnt doesnt dont wont couldnt wouldnt shouldnt aint unable fail fails failed refuse refused refuses
  half part partly partial partially almost nearly mostly barely hardly far temporarily temp
  poorly badly incorrectly wrongly improperly inadequately insecurely loosely insufficiently
  says said claims claimed supposedly apparently allegedly reportedly
  being getting get gets once when until till before after if unless whether upon
  nie nicht kein keine pas sin nao niet nu не 不 未 没 沒 待 لم غير
`);

/** Words that defer the rest of their sentence: "to be filled, sanded and completed". */
const DEFERRALS = createWordSet(`
  be need needs needing require requires requiring must should shall will would could may might yet
  await awaits awaiting waiting pending please pls ensure sure confirm check verify keep want wants
  gonna gotta ill itll theyll tb tbc due expect expected supposed scheduled
`);

/** Words that cancel an earlier phrase of their own clause: "fixed incorrectly", "completed by Friday". */
const QUALIFIERS = createWordSet(`
  incorrectly wrongly wrong improperly inadequately insecurely loosely poorly badly partly partially
  temporarily upside mistake error tomorrow next soon later asap once when if unless until
`);

/** Words that reopen an earlier phrase of their sentence: "fixed, but still leaks". */
const EXCEPTIONS = createWordSet(
  'but except apart however although though still yet pending subject awaiting',
);

const WEEKDAYS = createWordSet('monday tuesday wednesday thursday friday saturday sunday end');
const NEGATIVE_ANSWERS = createWordSet('no not nope false');

const QUESTION_VERBS = createWordSet('is was has have are were');
const PRONOUNS = createWordSet('it this that these they the');

/** Status words that are also commands: "complete the sealant". */
const IMPERATIVES = createWordSet('complete close clear finish');

/** Bounds each scan, so that a long dictated note without punctuation costs linear time. */
const MAX_SCAN_TOKENS = 16;

function isCue(token: Token | undefined): boolean {
  return token !== undefined && (NEGATIONS.has(token.word) || DEFERRALS.has(token.word));
}

/** Dictation drops the question mark, so "is it fixed" is known by its word order. */
function startsQuestion(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index - 1]?.boundary !== 'none' &&
    QUESTION_VERBS.has(tokens[index]?.word ?? '') &&
    PRONOUNS.has(tokens[index + 1]?.word ?? '')
  );
}

function isCancelledBefore(tokens: readonly Token[], startIndex: number): boolean {
  let isSameClause = true;
  for (let index = startIndex - 1; index >= startIndex - MAX_SCAN_TOKENS; index -= 1) {
    const token = tokens[index];
    if (!token || token.boundary === 'sentence' || token.boundary === 'question') return false;
    // "Now" starts a new statement, as in "was not closing now fixed", unless a cue governs it.
    if (tokens[index + 1]?.word === 'now') return token.boundary === 'none' && isCue(token);
    if (token.word === 'but') return false;
    if (startsQuestion(tokens, index)) return true;
    if (token.word === 'percent') return tokens[index - 1]?.word !== '100';
    isSameClause &&= token.boundary === 'none';
    if (DEFERRALS.has(token.word) || (isSameClause && NEGATIONS.has(token.word))) return true;
  }
  return false;
}

function isCancelledAfter(tokens: readonly Token[], endIndex: number): boolean {
  let isSameClause = true;
  for (let index = endIndex; index < endIndex + MAX_SCAN_TOKENS; index += 1) {
    const previous = tokens[index - 1];
    const token = tokens[index];
    if (isSameClause && previous?.boundary === 'question') return true;
    if (!previous || !token || previous.boundary === 'sentence') return false;
    isSameClause &&= previous.boundary === 'none';

    const isLastOfClause = token.boundary !== 'none' || index === tokens.length - 1;
    if (index === endIndex && isLastOfClause && NEGATIVE_ANSWERS.has(token.word)) return true;
    if (EXCEPTIONS.has(token.word) || (isSameClause && QUALIFIERS.has(token.word))) return true;
    if (isSameClause && previous.word === 'by' && WEEKDAYS.has(token.word)) return true;
  }
  return false;
}

function isCommand(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  const token = tokens[startIndex];
  const previous = tokens[startIndex - 1];
  if (!token || !IMPERATIVES.has(token.word)) return false;
  const hasObject = tokens[endIndex - 1]?.boundary === 'none' && endIndex < tokens.length;
  const startsClause = !previous || previous.boundary !== 'none' || previous.word === 'and';
  return previous?.word === 'to' || (startsClause && hasObject);
}

/**
 * Returns whether the note negates, defers or questions the phrase `tokens[startIndex..endIndex)`. A doubtful
 * case counts as outstanding: a missed done status costs a tap, and a wrong one hides open work from a client.
 *
 * | Note                          | "fixed" is outstanding |
 * |-------------------------------|------------------------|
 * | hinge fixed                   | false                  |
 * | was not closing, now fixed    | false                  |
 * | hinge not fixed               | true                   |
 * | to be eased, oiled and fixed  | true                   |
 * | fixed but still squeaks       | true                   |
 * | fixed?                        | true                   |
 */
export function isOutstanding(tokens: readonly Token[], startIndex: number, endIndex: number): boolean {
  return (
    isCancelledBefore(tokens, startIndex) ||
    isCancelledAfter(tokens, endIndex) ||
    isCommand(tokens, startIndex, endIndex)
  );
}
