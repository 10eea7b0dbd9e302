import { listItemColors } from '../theme';
import { splitVocabulary, type TemplateItem } from './defineItems';

function defineStatus(name: string, color: string, vocabulary: string): TemplateItem {
  return { kind: 'status', name, keywords: splitVocabulary(vocabulary), color, isDone: false };
}

/** Adjectives ("leaking"), never nouns ("leak"), so that "leak now fixed" and "monitor crack" do not tie. */
export const OPEN = defineStatus(
  'Open',
  listItemColors.amber,
  `outstanding, incomplete, unfinished, defective, faulty, broken, damaged, missing, loose, cracked, chipped,
  scratched, scuffed, dented, stained, marked, torn, split, bent, worn, leaking, dripping, blocked, clogged,
  obstructed, rotten, rotted, rotting, rusted, rusting, rusty, corroded, deteriorated, peeling, flaking,
  spalling, sagging, leaning, slipped, sticking, binding, uneven, misaligned, exposed, unsecured, unsafe,
  unguarded, expired, inadequate, poor, failed, not working, not fixed, not fitted, not installed,
  not closing, not sealed, not wearing, not level, out of plumb, out of order, needs, requires, required,
  to be, make good, touch up, replace, crooked, noisy, sticks, rubs, squeaks, creaks, won't, doesn't, dirty,
  patchy, out of date, not tied, not secured, overloaded, stiff, warped, bowed, bulging, buckled, blown,
  crumbling, collapsed, dilapidated, decayed, deteriorating, spalled, flaky, washed out, shifted, separated,
  detached, frayed, burnt, burned, undersized, inoperable, inoperative, improper, insufficient, unprotected,
  unsealed, out of alignment, out of square, out of level, off track, not draining, not clipped, provide, install,
  remove, submit, obtain`,
);

export const IN_PROGRESS = defineStatus(
  'In progress',
  listItemColors.blue,
  `under way, ongoing, work started, being repaired, being replaced, being fixed, being fitted, on order,
  parts ordered, awaiting parts, booked in`,
);

export const MONITOR = defineStatus(
  'Monitor',
  listItemColors.purple,
  'keep an eye on, keep under review, to be monitored, needs monitoring, check next visit, advisory, for information',
);

export const READY_TO_CHECK = defineStatus(
  'Ready to check',
  listItemColors.teal,
  'ready for inspection, ready for sign off, awaiting sign off, awaiting inspection, ready for reinspection',
);

/** Notes use "fixed", "completed" and "closed" for outstanding work, so only unambiguous phrases appear. */
export const SIGNED_OFF: TemplateItem = {
  ...defineStatus(
    'Signed off',
    listItemColors.green,
    `closed out, now fixed, now repaired, now replaced, now resolved, now rectified, now corrected,
    now complete, now completed, now done, now made good, since been fixed, since been repaired,
    since been replaced, now been fixed, now been repaired, now been replaced, now been corrected,
    checked and accepted, corrected on the spot, fixed on the spot, no further action`,
  ),
  isDone: true,
};
