/** A page of slips, to print and cut up. */

const STYLE = `
  @page { margin: 12mm; }
  * { box-sizing: border-box; margin: 0; }
  body { max-width: 186mm; margin: auto; font-family: system-ui, sans-serif; color: #000;
    background: #fff; }
  header { padding: 8mm 0; }
  main { display: grid; grid-template-columns: repeat(auto-fill, minmax(80mm, 1fr)); }
  section { border: 1px dashed #888; break-inside: avoid; overflow-wrap: anywhere; }
  svg { display: block; shape-rendering: crispEdges; }
  @media print { header { display: none; } }
`;

/**
 * All that comes before the first slip. The title and the advice are HTML, and are not printed.
 * @param {{locale: string, title: string, advice: string, style: string}} sheet
 */
export const sheetStart = ({ locale, title, advice, style }) => `<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="content-security-policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${STYLE}${style}</style>
<header><h1>${title}</h1><p>${advice}</p></header>
<main>`;

export const SHEET_END = '\n</main>\n</html>\n';
