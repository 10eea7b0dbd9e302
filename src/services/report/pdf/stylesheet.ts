import { colors } from '../../../constants/theme';
import { PHOTO_GAP } from '../../../domain/report/photoRows';
import type { ReportFonts } from '../../../platform/ReportFonts';
import { getToneColors } from '../pageLayout';

function createFontFace(weight: number, base64: string): string {
  return `@font-face { font-family: "DM Sans"; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

const TONE_RULES = (['critical', 'open', 'done', 'info'] as const).map((tone) => {
  const { text, tint, stripe } = getToneColors(tone);
  return `.${tone} { color: ${text}; } .badge.${tone} { background: ${tint}; } .bar.${tone} { border-color: ${stripe}; }`;
});

/**
 * Block and table layout only, because WebKit paginates flex and grid badly. Every line height is in pixels
 * and every gap is padding, so a block's height is the sum that its builder states. The fixed body width
 * makes iOS, which prints at 90 pixels an inch, shrink the page to the 96 that Chromium uses.
 *
 * A web view lays the page out for its screen before it prints. The screen rules skip that work, and show one
 * letter of each font so that both still load first.
 */
export function createStylesheet(contentWidth: number, fonts: ReportFonts): string {
  return `
${createFontFace(400, fonts.regular)}
${createFontFace(700, fonts.bold)}
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${contentWidth}px; color: ${colors.text}; font: 13px/19px "DM Sans", sans-serif;
  font-variant-ligatures: none; overflow-wrap: anywhere; }
table { width: 100%; border-spacing: 0; }
td { vertical-align: top; }
p { white-space: pre-wrap; unicode-bidi: plaintext; orphans: 2; widows: 2; }
img { display: block; }
@media screen {
  body > * { display: none; }
  body::before { content: "a"; }
  body::after { content: "a"; font-weight: 700; }
}
.keep { page-break-inside: avoid; break-inside: avoid; }
.lead-in { padding-bottom: 60px; margin-bottom: -60px; }
.new-page { page-break-before: always; break-before: page; }
.muted { color: ${colors.textSecondary}; }
.small { font-size: 11.5px; line-height: 17px; color: ${colors.textSecondary}; }
.fit { width: 1px; white-space: nowrap; }
${TONE_RULES.join('\n')}
.badge { display: inline-block; max-width: 170px; width: max-content; padding: 2px 8px; border-radius: 10px;
  font: 700 11px/15px "DM Sans", sans-serif; white-space: normal; vertical-align: top; }
.badge svg { width: 11px; height: 11px; margin: 2px 4px 0 0; vertical-align: top; fill: none;
  stroke: currentColor; stroke-width: 2.4; stroke-linecap: round; stroke-linejoin: round; }

.letterhead { border-bottom: 3px solid ${colors.brand}; padding-bottom: 16px; }
.letterhead td { vertical-align: middle; }
.letterhead img { margin-right: 12px; }
.letterhead .fit.muted { padding-left: 16px; }
.company { font-size: 17px; line-height: 22px; font-weight: 700; }
h1 { padding-top: 34px; color: ${colors.brand}; font-size: 40px; line-height: 48px; }
.subtitle { padding-top: 6px; font-size: 18px; line-height: 24px; color: ${colors.textSecondary}; }
.facts { padding-top: 8px; }
.fact { display: inline-block; width: 25%; padding: 14px 12px 0 0; vertical-align: top; }
.fact b { display: block; }
.totals { padding-top: 22px; }
.totals + .totals { padding-top: 10px; }
.totals table { table-layout: fixed; padding: 16px 0; border-radius: 12px; background: ${colors.brandTintLight}; }
.totals td { text-align: center; }
.totals td + td { border-left: 1px solid ${colors.brandTintStrong}; }
.totals b { display: block; font-size: 32px; line-height: 38px; }
.warning { padding-top: 14px; }
.warning p { padding: 8px 12px; border-radius: 8px; color: ${colors.open}; background: ${colors.openTint}; }
.heading { padding: 26px 0 7px; font-size: 16px; line-height: 22px; }
.row { table-layout: fixed; border-bottom: 1px solid ${colors.border}; font-size: 12px; }
.row td { padding: 7px 6px; }
.row b { white-space: nowrap; }
.row .badge { display: block; max-width: 100%; }
.row .badge + .badge { margin-top: 3px; }
.row.small { font-weight: 700; }

.section { padding-top: 24px; }
.section.first { padding-top: 0; }
.bar { border-left: 5px solid; padding: 10px 14px; background: ${colors.brandTintLight}; }
.bar td { color: ${colors.text}; font-weight: 700; font-size: 15px; line-height: 24px; }
.bar h2 { font-size: 18px; }
.none { padding: 14px 0 0 19px; color: ${colors.textSecondary}; }
.finding { padding-top: 12px; }
.divided { padding-bottom: 12px; border-bottom: 1px solid ${colors.border}; }
.number { display: block; margin-right: 10px; padding: 0 8px; border-radius: 5px; line-height: 22px;
  font-weight: 700; color: ${colors.onDark}; background: ${colors.brand}; }
.finding h3 { font-size: 15px; line-height: 22px; white-space: pre-wrap; }
.finding .badge { margin: 1px 0 0 8px; }
.details { padding-top: 4px; }
.text { padding-top: 4px; }
.photos { width: auto; padding-top: 7px; }
.photos td + td { padding-left: ${PHOTO_GAP}px; }
.photos img { border-radius: 5px; }
.photos .small { padding-bottom: 3px; font-weight: 700; }
.comparison td { box-sizing: content-box; width: ${Math.floor((contentWidth - PHOTO_GAP) / 2)}px; }
.missing { padding: 16px; overflow: hidden; border: 1px dashed ${colors.controlOutline}; border-radius: 5px;
  color: ${colors.textSecondary}; }
.row-label { padding-top: 7px; }
.reference { border-bottom: 1px solid ${colors.border}; }
.reference td { padding: 8px 0; }
.reference b { display: block; min-width: 40px; padding-right: 8px; }
.reference .small { padding-left: 16px; line-height: 19px; }
.sign-off { width: 280px; margin-top: 4px; padding-top: 4px; border-top: 1px solid ${colors.controlOutline}; }`;
}
