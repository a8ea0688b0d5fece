import { FONTS } from '../theme/tokens';

/** A4, in points. The layout follows the server's, in server/waypost/reports/pdf/. */
export const PAGE = { width: 595, height: 842, margin: 46 };

export const FONT_FACES = [
  { family: FONTS.regular, weight: 400 },
  { family: FONTS.semiBold, weight: 600 },
];

/** Escapes every character, so that `text` can end neither the string nor the <style> element. */
const quoteCssString = text =>
  `"${Array.from(text, character => `\\${character.codePointAt(0).toString(16)}`).join('')}"`;

// Without `swap`, a page that prints before its font has loaded has invisible text.
const buildFontFace = ({ weight, base64 }) => `
@font-face {
  font-family: Inter;
  font-weight: ${weight};
  font-display: swap;
  src: url(data:font/ttf;base64,${base64});
}`;

/** Margins, and a footer with `title` and the page number. */
export const buildPageRule = ({ colors, title }) => `
@page {
  size: ${PAGE.width}pt ${PAGE.height}pt;
  margin: ${PAGE.margin}pt;
  font: 8pt Inter, sans-serif;
  color: ${colors.textMuted};
  @bottom-left { content: ${quoteCssString(title)}; }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; }
}`;

/** `fonts` is FONT_FACES, each with its file's `base64`. */
export const buildStylesheet = ({ colors, fonts }) => `
${fonts.map(buildFontFace).join('')}
* { box-sizing: border-box; margin: 0; }
body {
  font: 9.5pt/1.4 Inter, system-ui, sans-serif;
  color: ${colors.text};
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
@media screen {
  body { max-width: ${PAGE.width}pt; margin: auto; padding: ${PAGE.margin}pt; }
}
h1, h2, strong, th { font-weight: 600; }

.band { overflow: hidden; border-radius: 3pt; background: ${colors.brand}; }
.band div { width: 20%; height: 6pt; margin-left: auto; background: ${colors.secondary}; }
header { display: flex; align-items: center; min-height: 28pt; margin: 14pt 0 18pt; font-size: 11pt; }
header strong { min-width: 0; }
.logo { flex: none; height: 28pt; max-width: 120pt; margin-right: 10pt; object-fit: contain; }
.logo.light { padding: 4pt; border-radius: 5pt; background: ${colors.inverseSurface}; }
h1 { font-size: 24pt; line-height: 1.25; }
.subtitle { font-size: 12pt; color: ${colors.textMuted}; }

.summary {
  display: flex;
  margin: 20pt 0 3pt;
  padding: 11pt;
  border: 0.5pt solid ${colors.brandBorder};
  border-radius: 7pt;
  background: ${colors.brand};
  color: ${colors.onBrand};
  font-size: 9pt;
}
.summary strong { display: block; font-size: 12.5pt; }
.author { flex: 1; min-width: 0; }
.score { width: 70pt; text-align: right; }
.note { margin: 10pt 6pt; color: ${colors.error}; }

h2 { margin-bottom: -60pt; padding: 11pt 6pt 3pt; font-size: 10.5pt; color: ${colors.accent}; break-inside: avoid; break-after: avoid; }
/* WebKit ignores break-after, so a heading reserves room for its first rows. */
h2::after { content: ''; display: block; height: 60pt; }
.headingScore { float: right; margin-left: 12pt; }

.answer { display: table; table-layout: fixed; width: 100%; break-inside: avoid; }
/* A signature is not left alone on a page. */
.answer:has(.signature) { break-before: avoid; }
.answer.long { break-inside: auto; }
.answer, td { border-bottom: 0.5pt solid ${colors.border}; }
.label, .value, td, th { display: table-cell; padding: 4pt 6pt; vertical-align: top; }
.label { width: 32%; color: ${colors.textMuted}; }
.checklist .textual .label { width: 66%; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; }
.pill { float: left; max-width: 100%; padding: 0 6pt; border-radius: 7pt; font-weight: 600; }
.success { background: ${colors.successTint}; color: ${colors.success}; }
.warning { background: ${colors.warningTint}; color: ${colors.warning}; }
.error { background: ${colors.errorTint}; color: ${colors.error}; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { break-inside: avoid; }
th { background: ${colors.accentTint}; }
.numeric { width: 17%; text-align: right; }

figure { float: left; width: 50%; padding: 2pt 6pt 2pt 0; }
figure + figure { padding: 2pt 0 2pt 6pt; }
figure img { display: block; max-width: 100%; max-height: 165pt; }
.signature { width: 100%; }
.signature img { max-height: 64pt; }
.missing { padding: 20pt 8pt; border: 0.5pt dashed ${colors.inputBorder}; color: ${colors.textMuted}; text-align: center; }
.caption { margin-top: 3pt; font-size: 8.5pt; }
.details { font-size: 7.5pt; color: ${colors.textMuted}; }

footer { padding: 16pt 6pt 0; font-size: 8pt; color: ${colors.textMuted}; break-before: avoid; break-inside: avoid; }
`;
