import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../../src/constants/fonts';
import { fontFamilies } from '../../src/constants/theme';
import type { ReportFonts } from '../../src/platform/ReportFonts';
import { encodeBase64 } from './encodeBase64';

async function fetchFont(family: keyof typeof FONT_ASSETS): Promise<string> {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[family]).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return encodeBase64(bytes);
}

export async function loadPreviewReportFonts(): Promise<ReportFonts> {
  return { regular: await fetchFont(fontFamilies.regular), bold: await fetchFont(fontFamilies.bold) };
}
