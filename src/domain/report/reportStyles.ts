import { type Markup, markup } from './markup';

export interface PageSize {
  widthPoints: number;
  heightPoints: number;
  marginPoints: number;
}

/** Uses only black and grays, and no information depends on a background, which a printer can drop. */
export function renderStyles({ widthPoints, heightPoints, marginPoints }: PageSize): Markup {
  return markup`<style>
    @page { size: ${widthPoints}pt ${heightPoints}pt; margin: ${marginPoints}pt;
      @bottom-right { content: counter(page) " / " counter(pages); font: 9px sans-serif; color: #444; } }
    * { box-sizing: border-box; margin: 0; }
    body { font: 11px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; background: #fff;
      font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px; padding-bottom: 6px;
      border-bottom: 2px solid #000; }
    h1 { font-size: 2.2em; line-height: 1.15; }
    h2 { font-size: 1em; letter-spacing: 0.06em; text-transform: uppercase; margin-bottom: 0.25em; padding-bottom: 0.15em;
      border-bottom: 1px solid #000; }
    section { margin-top: 1.1em; }
    svg { display: block; width: 100%; }
    table { width: 100%; border-collapse: collapse; font-size: inherit; }
    th, td { padding: 0.2em 1em 0.2em 0; text-align: left; vertical-align: top; }
    tr, .unbroken { break-inside: avoid; page-break-inside: avoid; }
    .details { break-before: page; page-break-before: always; }
    .aside { margin-left: 0.5em; font-weight: 400; letter-spacing: 0; text-transform: none; }
    .period { flex: none; text-align: right; }
    .subtle, .footnote, .aside, .disclaimer, small { color: #444; }
    .footnote, .disclaimer, small, .ruled th { font-size: 0.86em; }
    .footnote { margin: 0.3em 0; }
    .nowrap { white-space: nowrap; }
    .item { display: inline-block; margin-right: 1em; }
    .question { padding: 0.5em 0.9em; border: 1px solid #000; border-radius: 4px; }
    .disclaimer { margin-top: 1.4em; padding-top: 0.5em; border-top: 1px solid #999; }
    .ruled th { color: #444; white-space: nowrap; }
    .ruled td { border-top: 1px solid #ccc; }
    .count { padding-right: 0; padding-left: 0.9em; text-align: right; white-space: nowrap; }
    .facts > tbody > tr + tr { border-top: 1px solid #ccc; }
    .facts > tbody > tr > th { width: 7.5em; white-space: nowrap; }
    .facts > tbody > tr > td { padding-right: 0; }
    .statistics { display: flex; line-height: 1.25; }
    .statistics > div { width: 25%; padding-right: 0.6em; }
    .statistics > .level { width: 12.5%; }
    .statistics small, .statistics b { display: block; }
    .statistics b { font-size: 1.15em; }
    .statistics .level b { font-size: 1em; font-weight: 400; }
    .months { width: auto; margin: 0.4em 0; }
    .months th, .months td { padding: 0.1em 0.55em; border: 1px solid #bbb; text-align: center; white-space: nowrap; }
    .months th { font-size: 0.86em; font-weight: 400; }
    .months td { font-weight: 700; }
    .curve { display: flex; align-items: center; gap: 1em; margin: 0.4em 0; }
    .curve > :first-child { flex: 0 0 27em; }
    .grid { table-layout: fixed; margin-top: 7px; font-size: 7.5px; line-height: 12px; }
    .grid th, .grid td { padding: 0; border: 1px solid #ccc; text-align: center; vertical-align: middle; }
    .grid th { background: #eee; }
    .grid th.blank { border: 0; background: none; }
    .grid .doses td { font-size: 11px; font-weight: 700; }
    .grid tr > :first-child, .grid .doses td:first-child { width: 20%; padding: 0 3px; font-size: 8.5px; text-align: left; }
    .grid .doses td:first-child { font-weight: 400; }
    .grid .long { font-size: 6.3px; letter-spacing: -0.05em; }
    .grid .exception { background: #ddd; }
    .columns { display: flex; align-items: flex-start; gap: 2%; margin-bottom: 5px; }
    .columns-3 > table { width: 32%; }
    .log th, .log td { padding: 1px 8px 1px 0; font-size: 9px; }
    .log td:first-child { width: 1%; white-space: nowrap; }
    .log .item { margin-right: 6px; }
    .columns-1 .log { table-layout: fixed; }
    .columns-1 th:first-child { width: 18%; }
    .columns-1 th:nth-child(2) { width: 24%; }
  </style>`;
}
