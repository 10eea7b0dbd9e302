import type { SkParagraph } from '@shopify/react-native-skia';

import { clampNumber, SHEET_LONG_EDGE, type Rect } from '../../../domain/markup/geometry';
import type { Shape } from '../../../domain/records';
import { getContrastColor, type DrawingContext } from './DrawingContext';
import { BOLD_WEIGHT, CENTER_ALIGN, LEFT_TO_RIGHT, RIGHT_TO_LEFT } from './skiaEnums';

const FONT_SIZE_PER_STROKE_WIDTH = 4.4;
/** Sheet units kept free at the photo's edges, for the label's outline. */
const EDGE_MARGIN = 6;

interface LabelLayout {
  /** The caller disposes it. Its origin is `paddingX`, `paddingY` inside `rect`, before `scale`. */
  paragraph: SkParagraph;
  rect: Rect;
  paddingX: number;
  paddingY: number;
  /** Below 1 when the wrapped text had to shrink to fit the photo. */
  scale: number;
}

function buildParagraph(drawing: DrawingContext, label: Shape, fontSize: number): SkParagraph {
  'worklet';
  const text = label.text ?? '';
  const startsRightToLeft = /^[^A-Za-z]*[\u0590-\u08FF]/.test(text);
  return drawing.skia.ParagraphBuilder.Make(
    { textAlign: CENTER_ALIGN, textDirection: startsRightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT },
    drawing.fontProvider,
  )
    .pushStyle({
      color: getContrastColor(drawing.skia, label.color),
      fontFamilies: drawing.fontFamilies,
      fontSize,
      fontStyle: { weight: BOLD_WEIGHT },
    })
    .addText(text)
    .build();
}

/** Centres the label on its point, then wraps, shrinks and shifts it until all of it is inside the photo. */
export function layoutLabel(drawing: DrawingContext, label: Shape): LabelLayout {
  'worklet';
  const { sheet } = drawing;
  const fontSize = label.strokeWidth * SHEET_LONG_EDGE * FONT_SIZE_PER_STROKE_WIDTH;
  const paddingX = fontSize * 0.6;
  const paddingY = fontSize * 0.25;
  const maxWidth = Math.max(1, sheet.width - 2 * EDGE_MARGIN);
  const maxHeight = Math.max(1, sheet.height - 2 * EDGE_MARGIN);

  const paragraph = buildParagraph(drawing, label, fontSize);
  paragraph.layout(Math.max(fontSize * 4, maxWidth - 2 * paddingX));
  const textWidth = Math.ceil(Math.max(0, paragraph.getLongestLine())) + 1;
  paragraph.layout(textWidth);

  const naturalWidth = textWidth + 2 * paddingX;
  const naturalHeight = paragraph.getHeight() + 2 * paddingY;
  const scale = Math.min(1, maxWidth / naturalWidth, maxHeight / naturalHeight);
  const width = naturalWidth * scale;
  const height = naturalHeight * scale;
  const left = (label.points[0] ?? 0) * sheet.width - width / 2;
  const top = (label.points[1] ?? 0) * sheet.height - height / 2;
  const x = clampNumber(left, EDGE_MARGIN, sheet.width - EDGE_MARGIN - width);
  const y = clampNumber(top, EDGE_MARGIN, sheet.height - EDGE_MARGIN - height);
  return { paragraph, rect: { x, y, width, height }, paddingX, paddingY, scale };
}
