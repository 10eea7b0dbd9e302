import LICENSES from '../src/constants/licenses.json';
import { collectLicenses } from './collectLicenses';

test('licenses.json matches the installed dependencies (update it with npm run licenses)', () => {
  expect(LICENSES).toEqual(collectLicenses(process.cwd()));
});

test('the font is listed with the text of its licence', () => {
  const font = LICENSES.find((entry) => entry.name === '@expo-google-fonts/dm-sans');

  expect(font?.paragraphs.join(' ')).toContain('SIL OPEN FONT LICENSE');
});
