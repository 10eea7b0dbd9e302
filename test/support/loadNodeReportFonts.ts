import { readFile } from 'node:fs/promises';

import type { ReportFonts } from '../../src/platform/ReportFonts';

function readFont(face: string): Promise<string> {
  return readFile(require.resolve(`@expo-google-fonts/dm-sans/${face}/DMSans_${face}.ttf`), 'base64');
}

export async function loadNodeReportFonts(): Promise<ReportFonts> {
  return { regular: await readFont('400Regular'), bold: await readFont('700Bold') };
}
