/** The folded words by which `isOutstanding` tells a claim of completion from a mention of it. */

function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Cancel a later phrase of their own clause: "not fixed", "poorly fixed", "once fixed". */
export const NEGATIONS = createWordSet(`
  not no never non un nor neither none nothing without cannot cant isnt arent wasnt werent hasnt havent hadnt
  didnt doesnt dont wont couldnt wouldnt shouldnt aint unable fail fails failed refuse refused refuses
  part barely hardly far poorly badly incorrectly wrongly improperly inadequately insecurely loosely
  insufficiently being getting get gets once when until till before after upon
  nie nicht kein keine pas sin nao niet nu не 不 未 没 沒 待 لم غير
`);

/** Cancel the rest of their sentence as future, partial or hearsay: "to be filled, sanded and completed". */
export const DEFERRALS = createWordSet(`
  be need needs needing require requires requiring must should shall will would could may might yet
  await awaits awaiting waiting pending please pls ensure sure confirm check verify keep want wants
  gonna gotta ill itll theyll tb tbc due expect expected supposed scheduled if unless whether
  half partly partial partially almost nearly mostly most some only temporarily temp previously
  says said states stated told tells reckons thinks claims claimed advises supposedly apparently allegedly
  reportedly say believes believed according per hopefully probably maybe appears seems temporary nowhere
  ask chase who why shows
`);

/** Cancel an earlier phrase of their own clause: "fixed incorrectly", "completed tomorrow". */
export const QUALIFIERS = createWordSet(`
  incorrectly wrongly wrong improperly inadequately insecurely loosely poorly badly partly partially
  temporarily prematurely upside angle crooked mistake error tomorrow next soon later asap once when if unless
  until prior before without taken
`);

/** Cancel an earlier phrase from any sentence: "Hinge now fixed. Door still binds." */
export const REOPENINGS = createWordSet(`
  but except apart however although though still yet pending subject awaiting no not isnt arent doesnt wont
  cant cannot unable need needs require requires must should be remain remains remaining outstanding again
  reappeared recurred returned worse leaks leaking drips dripping binds sticks follow
`);

/** "No" with one of these confirms completion: "no further leaks", "no issues". */
export const ALL_CLEAR_WORDS = createWordSet(`
  further more longer action issue issues defect defects problem problems fault faults leak leaks drips
`);

/** All that may follow a claim of completion in a later clause: "and tested", "all good", "no further action". */
export const CONFIRMATIONS = createWordSet(`
  and all now it is was has been looks works working good fine ok okay well properly correctly great happy
  satisfactory acceptable accepted approved passed checked tested verified confirmed inspected witnessed dry
  clean signed off closed out done fixed complete completed repaired replaced resolved required needed
  thanks today yesterday on site see photo photos attached
`);

export const DEADLINES = createWordSet('monday tuesday wednesday thursday friday saturday sunday end');
export const NEGATIVE_ANSWERS = createWordSet('nope false');

export const PRESENT_AUXILIARIES = createWordSet('is are has have');
export const PAST_AUXILIARIES = createWordSet('was were');
/** Follow an auxiliary in a statement that omits its subject: "has been repaired". */
export const PREDICATE_STARTS = createWordSet('been now since all');
export const DETERMINERS = createWordSet('it this that these they the');

/** Status words that are also commands: "complete the sealant". */
export const IMPERATIVES = createWordSet('complete close clear finish');
