import { strToU8, zipSync } from 'fflate';

/** A date is a spreadsheet's day number, shown as a day or as a month. */
type Cell = string | number | { day: number } | { month: number };

const MAIN =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(cell: Cell, address: string): string {
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell.replaceAll('&', '&amp;')}</t></is></c>`;
  const [style, value] =
    typeof cell === 'number'
      ? [0, cell]
      : 'day' in cell
        ? [1, cell.day]
        : [2, cell.month];
  return `<c r="${address}" s="${style}"><v>${value}</v></c>`;
}

function sheetXml(rows: Cell[][]): string {
  const xml = rows.map((cells, y) => {
    const address = (x: number) => `${String.fromCharCode(65 + x)}${y + 1}`;
    return `<row r="${y + 1}">${cells.map((cell, x) => cellXml(cell, address(x))).join('')}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${xml.join('')}</sheetData></worksheet>`;
}

/** The least .xlsx file that holds these sheets. */
export function workbookOf(sheets: Record<string, Cell[][]>): Uint8Array {
  const names = Object.keys(sheets);
  const each = (xmlOf: (number: number, name: string) => string): string =>
    names.map((name, index) => xmlOf(index + 1, name)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/>${each(n => `<Relationship Id="s${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="17"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        sheetXml(rows),
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
    ),
  );
}
