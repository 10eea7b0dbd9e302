import { createBlock, type HtmlBlock } from './htmlBlock';
import { paginateBlocks } from './paginateBlocks';
import { MAX_PART_BYTES, splitIntoParts } from './splitIntoParts';

const PAGE_HEIGHT = 1000;

/** Three fit on a page. */
function createFindings(count: number, byteCount: number): HtmlBlock[] {
  const image = { filePath: 'a.jpg', width: 4, height: 3, byteCount };
  return Array.from({ length: count }, (_, index) => createBlock(String(index), 310, [image, image]));
}

test.each([55_000, 280_000])(
  'report crash: 3,000 photos of %i bytes print in bounded parts of whole pages',
  (byteCount) => {
    const blocks = createFindings(1500, byteCount);

    const parts = splitIntoParts(paginateBlocks(blocks, PAGE_HEIGHT), () => true);

    expect(parts.flat()).toEqual(blocks);
    for (const part of parts) {
      expect(part.length % 3).toBe(0);
      expect((part.length * 2 * byteCount * 4) / 3).toBeLessThan(MAX_PART_BYTES);
    }
  },
);

test('a part never starts with text that belongs to the heading before it', () => {
  const note: HtmlBlock = { ...createBlock('note', 2500), pageBreak: 'inside' };
  const blocks = createFindings(20, MAX_PART_BYTES).flatMap((heading) => [heading, note]);

  const parts = splitIntoParts(paginateBlocks(blocks, PAGE_HEIGHT), () => true);

  expect(parts.length).toBeGreaterThan(1);
  expect(parts.map((part) => part[0])).not.toContain(note);
});
