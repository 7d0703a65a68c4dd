import { SCHEME_PALETTES, THEME_PALETTES } from '@/shared/theme/palettes';

import type { SafeHtml } from './html';

const { text, textMuted } = SCHEME_PALETTES.light;
const { border, raised } = THEME_PALETTES.gray.light;

/** Uses system fonts, because the print WebView cannot load the app's. */
export function createReportCss(accent: string): SafeHtml {
  return {
    markup: `
      * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
      body { font: 10pt/1.4 -apple-system, Roboto, 'Helvetica Neue', 'Noto Sans', sans-serif; color: ${text}; overflow-wrap: anywhere; }
      header { padding-bottom: 14pt; border-bottom: 2.5pt solid ${accent}; }
      h1 { font-size: 26pt; line-height: 1.2; letter-spacing: -0.5pt; }
      .overline, th { font-size: 8pt; font-weight: 700; letter-spacing: 1.2pt; text-transform: uppercase; color: ${accent}; }
      .period { font-size: 13pt; color: ${textMuted}; }
      .muted { color: ${textMuted}; }
      .totals { display: flex; gap: 8pt; margin-top: 16pt; }
      .totals div { flex: 1; padding: 10pt 12pt; border-radius: 8pt; background: ${raised}; }
      .totals strong { display: block; font-size: 16pt; white-space: nowrap; }
      figure { margin-top: 20pt; break-inside: avoid; }
      svg { width: 100%; overflow: visible; font-size: 8px; fill: ${textMuted}; text-anchor: middle; }
      svg line { stroke: ${border}; }
      .legend span { margin-right: 12pt; }
      .legend i { display: inline-block; width: 7pt; height: 7pt; margin-right: 4pt; border-radius: 50%; }
      table { width: 100%; margin-top: 20pt; border-collapse: collapse; }
      thead { display: table-header-group; break-after: avoid; }
      tr { break-inside: avoid; }
      th { padding: 4pt 0; border-bottom: 1pt solid ${accent}; text-align: left; }
      td { padding: 4.5pt 0; border-bottom: 0.5pt solid ${border}; vertical-align: top; }
      .project { font-weight: 700; break-after: avoid; }
      .project td { padding-top: 10pt; }
      .key { width: 72pt; padding-right: 8pt; color: ${textMuted}; white-space: nowrap; }
      .value { width: 1%; padding-left: 18pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
      .note { margin-top: 20pt; color: ${textMuted}; }
    `,
  };
}
