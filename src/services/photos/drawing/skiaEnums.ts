import type * as SkiaTypes from '@shopify/react-native-skia';

/** Importing Skia's enums as values would load React Native. The annotations check each value against them. */
export const STROKE_STYLE: SkiaTypes.PaintStyle.Stroke = 1;
export const ROUND_CAP: SkiaTypes.StrokeCap.Round = 1;
export const ROUND_JOIN: SkiaTypes.StrokeJoin.Round = 1;
export const CENTER_ALIGN: SkiaTypes.TextAlign.Center = 2;
export const RIGHT_TO_LEFT: SkiaTypes.TextDirection.RTL = 0;
export const LEFT_TO_RIGHT: SkiaTypes.TextDirection.LTR = 1;
export const BOLD_WEIGHT: SkiaTypes.FontWeight.Bold = 700;
export const LINEAR_FILTER: SkiaTypes.FilterMode.Linear = 1;
export const LINEAR_MIPMAP: SkiaTypes.MipmapMode.Linear = 2;
export const JPEG_FORMAT: SkiaTypes.ImageFormat.JPEG = 3;
