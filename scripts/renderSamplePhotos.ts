/** Renders the drawings to JPEGs. Their noise filters take seconds each, so the results are committed. */
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

import sharp from 'sharp';

const DIRECTORY = join(__dirname, '../dev/samplePhotos');

for (const fileName of readdirSync(join(DIRECTORY, 'drawings'))) {
  void sharp(join(DIRECTORY, 'drawings', fileName))
    .jpeg({ quality: 85 })
    .toFile(join(DIRECTORY, 'photos', `${parse(fileName).name}.jpg`));
}
