import { strToU8, zipSync } from 'fflate';

const as = (person) => ({ authorization: `Bearer ${person.token}` });

/** The import's report or, for a file that is refused whole, `{ message, refusal }`. */
export async function upload(server, person, kind: string, body, options = {}) {
  const query = new URLSearchParams({ options: JSON.stringify(options) });
  const request = { method: 'POST', headers: as(person), body };
  return (await fetch(`${server.url}/imports/${kind}?${query}`, request)).json();
}

export async function download(server, person, kind: string) {
  const response = await fetch(`${server.url}/exports/${kind}`, { headers: as(person) });
  return Buffer.from(await response.arrayBuffer());
}

/** For `toMatchObject`: the counts that are not given are zero. */
export const counted = (counts) => ({
  counts: { added: 0, changed: 0, unchanged: 0, refused: 0, ...counts },
});

export const causesOf = (remarks) =>
  remarks.map(({ number, name, refusal }) => [number, name, refusal.code]);

export const geoJson = (...zones: [name: string | undefined, geometry: unknown][]) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: zones.map(([name, geometry]) => ({
      type: 'Feature',
      properties: { name },
      geometry,
    })),
  });

export function zip(parts: Record<string, string>) {
  const entries = Object.entries(parts).map(([path, text]) => [path, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

/** Each sheet is its rows, where a number is stored as one, or the XML of its rows. */
export function workbook(sheets: Record<string, (string | number)[][] | string>) {
  const cellXml = (value, place) =>
    typeof value === 'number'
      ? `<c r="${place}"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const rowXml = (cells, y) =>
    `<row r="${y + 1}">${cells.map((cell, x) => cellXml(cell, 'ABCDEFGH'[x] + (y + 1))).join('')}</row>`;
  const sheetXml = (rows) =>
    `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join('') : rows}</sheetData></worksheet>`;
  const each = (xmlOf) => Object.keys(sheets).map(xmlOf).join('');
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="s${n}" Type="${relations}/worksheet" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, n) => [`xl/worksheets/${n}.xml`, sheetXml(rows)]),
    ),
  });
}
