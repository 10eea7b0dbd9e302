import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_ASSETS } from '../../constants/fonts';
import { fontFamilies } from '../../constants/theme';
import type { ReportFonts } from '../ReportFonts';

/** Android keeps a bundled font as a resource, which `downloadAsync` copies to a file. */
async function readFont(family: keyof typeof FONT_ASSETS): Promise<string> {
  const { localUri } = await Asset.fromModule(FONT_ASSETS[family]).downloadAsync();
  if (localUri === null) throw new Error(`Font asset "${family}" has no local file`);
  return new File(localUri).base64();
}

export async function loadDeviceReportFonts(): Promise<ReportFonts> {
  return { regular: await readFont(fontFamilies.regular), bold: await readFont(fontFamilies.bold) };
}
