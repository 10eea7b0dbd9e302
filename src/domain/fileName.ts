/** File systems allow 255 bytes; the rest is headroom for a receiver's " (2)" or NFD form. */
const MAX_STEM_BYTES = 150;
const PART_SEPARATOR = ' - ';
const FALLBACK_STEM = 'Snagwren';

const PATH_SEPARATORS = /[/\\|]/g;
/** Reserved on Windows or FAT, or significant in a URI (`%`, `#`, `?`, brackets). */
const RESERVED_CHARACTERS = /["*:<>?%#[\]{}^`\p{Cc}]/gu;
/** Direction overrides can disguise the extension. Unpaired surrogates cannot be URI-encoded. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

function getUtf8Length(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter((limit) => codePoint >= limit).length;
}

function truncateToBytes(text: string, maxBytes: number): string {
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += getUtf8Length(character);
    if (byteCount > maxBytes) break;
    result += character;
  }
  return result;
}

function trimPunctuation(text: string): string {
  return text.replace(/^[\s.-]+|[\s.-]+$/g, '');
}

function sanitizePart(part: string): string {
  return trimPunctuation(
    part
      .normalize('NFC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replace(PATH_SEPARATORS, '-')
      .replace(RESERVED_CHARACTERS, ' ')
      .replace(/\.{2,}/g, '.')
      .replace(/\s+/g, ' '),
  );
}

/**
 * Joins user text into a file name that is valid on every platform and in a `file://` URI.
 * Each part gets an equal share of the length, so a long name never pushes out a later date.
 */
export function createFileName(parts: readonly string[], extension: string): string {
  const sanitizedParts = parts.map(sanitizePart).filter((part) => part !== '');
  const maxPartBytes = Math.floor(MAX_STEM_BYTES / sanitizedParts.length) - PART_SEPARATOR.length;
  const stem = sanitizedParts
    .map((part) => trimPunctuation(truncateToBytes(part, maxPartBytes)))
    .join(PART_SEPARATOR)
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${stem || FALLBACK_STEM}.${extension}`;
}
