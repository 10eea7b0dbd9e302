import type { SkColor, SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { colors } from '../../../constants/theme';
import { getSheetSize, type Size } from '../../../domain/markup/geometry';
import type { Graphics, SkiaApi } from '../../../platform/Graphics';

interface LabelFonts {
  fontProvider: SkTypefaceFontProvider;
  fontFamilies: string[];
}

/** Holds only host objects and plain data, so that a worklet can capture it. */
export interface DrawingContext extends LabelFonts {
  skia: SkiaApi;
  sheet: Size;
}

const DARK_CONTRAST_COLOR = colors.darkPage;
const LIGHT_CONTRAST_COLOR = colors.onDark;

const labelFontsByGraphics = new WeakMap<Graphics, LabelFonts>();

async function loadLabelFonts(graphics: Graphics): Promise<LabelFonts> {
  const fontProvider = graphics.skia.TypefaceFontProvider.Make();
  const fontFamilies = (await graphics.loadLabelTypefaces()).map((typeface, index) => {
    const fontFamily = `Label${index}`;
    fontProvider.registerFont(typeface, fontFamily);
    return fontFamily;
  });
  return { fontProvider, fontFamilies };
}

export async function createDrawingContext(graphics: Graphics, photoSize: Size): Promise<DrawingContext> {
  const labelFonts = labelFontsByGraphics.get(graphics) ?? (await loadLabelFonts(graphics));
  labelFontsByGraphics.set(graphics, labelFonts);
  return { ...labelFonts, skia: graphics.skia, sheet: getSheetSize(photoSize) };
}

/** Returns the colour of a shape's outline and text: dark for a light `color`, otherwise white. */
export function getContrastColor(skia: SkiaApi, color: string): SkColor {
  'worklet';
  const channels = skia.Color(color);
  const luma = 0.299 * (channels[0] ?? 0) + 0.587 * (channels[1] ?? 0) + 0.114 * (channels[2] ?? 0);
  return skia.Color(luma > 0.5 ? DARK_CONTRAST_COLOR : LIGHT_CONTRAST_COLOR);
}
