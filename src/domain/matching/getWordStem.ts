/** Plurals that the suffix rules get wrong, and singulars that end like a plural. */
const STEM_EXCEPTIONS = new Map<string, string>([
  ...['gas', 'bus', 'lens', 'canvas', 'status', 'campus', 'radius', 'apparatus'].flatMap(
    (singular): [string, string][] => [
      [singular, singular],
      [`${singular}es`, singular],
    ],
  ),
  ['shelves', 'shelf'],
  ['halves', 'half'],
  ['knives', 'knife'],
]);

/**
 * Returns a form that the folded `word` shares with its regular English plural. It is not always a word:
 * "niche" and "niches" give "nich", because "niches" cannot be told from "porches" by its spelling.
 */
export function getWordStem(word: string): string {
  const exception = STEM_EXCEPTIONS.get(word);
  if (exception !== undefined) return exception;

  const hasPluralSuffix = word.length > 2 && word.endsWith('s') && !word.endsWith('ss');
  const stem = hasPluralSuffix ? word.slice(0, -1) : word;
  if (!stem.endsWith('e')) return stem;
  if (stem.length > 3 && stem.endsWith('ie')) return `${stem.slice(0, -2)}y`;
  return /(ss|x|z|ch|sh)e$/.test(stem) ? stem.slice(0, -1) : stem;
}
