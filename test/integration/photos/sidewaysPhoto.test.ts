import { grantPro } from '../../../dev/billing.fake';
import { createTestContext } from '../../support/createTestContext';
import { readColorNames } from '../../support/imagePixels';
import { readPdfImages } from '../../support/readPdf';
import { readWord } from '../../support/readWord';
import { generateReportFile, insertFinding, insertVisit } from '../../support/reportFixtures';
import {
  EXIF_ORIENTATIONS,
  generateSidewaysPhoto,
  PROBE_POINTS,
  UPRIGHT_COLORS,
} from '../../support/sidewaysPhoto';

const IMAGE_READERS = {
  pdf: async (path: string) => (await readPdfImages(path)).flat().map(({ png }) => png),
  docx: async (path: string) => (await readWord(path)).images,
};

test.each(['pdf', 'docx'] as const)(
  'sideways photo: every orientation is upright in a %s report',
  async (format) => {
    const context = await createTestContext();
    await grantPro(context);
    await insertVisit(context);
    await insertFinding(context, 1, {
      photos: await Promise.all(EXIF_ORIENTATIONS.map(generateSidewaysPhoto)),
    });

    const images = await IMAGE_READERS[format](await generateReportFile(context, { format }));

    const colors = await Promise.all(images.map((image) => readColorNames(image, PROBE_POINTS)));
    expect(colors).toEqual(EXIF_ORIENTATIONS.map(() => UPRIGHT_COLORS));
  },
);
