import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';

import { FONT_ASSETS } from '../../constants/fonts';
import { fontFamilies } from '../../constants/theme';

export async function loadLabelTypeface(): Promise<SkTypeface> {
  const typeface = await loadData(FONT_ASSETS[fontFamilies.bold], (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (typeface === null) throw new Error(`Font asset "${fontFamilies.bold}" is not a typeface`);
  return typeface;
}
