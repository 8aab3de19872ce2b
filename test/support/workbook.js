const { zipSync } = require('fflate');

const cell = (value, ref) => {
  if (typeof value === 'string') return `<c r="${ref}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return value instanceof Date
    ? `<c r="${ref}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`
    : `<c r="${ref}"><v>${value}</v></c>`;
};
const row = (values, at) =>
  `<row r="${at + 1}">${values.map((value, place) => cell(value, `${'ABCDEF'[place]}${at + 1}`)).join('')}</row>`;
const relation = (id, type, target) =>
  `<Relationship Id="${id}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;

/** An Excel file, from each sheet's name and rows. */
exports.workbook = (sheets) => {
  const each = (write) => Object.keys(sheets).map(write).join('');
  const parts = {
    'workbook.xml': `<workbook xmlns:r="r"><sheets>${each((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="s${id}"/>`)}</sheets></workbook>`,
    '_rels/workbook.xml.rels': `<Relationships>${each((_, id) => relation(`s${id}`, 'worksheet', `worksheets/${id}.xml`))}${relation('styles', 'styles', 'styles.xml')}</Relationships>`,
    'styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, id) => [
        `worksheets/${id}.xml`,
        `<worksheet><sheetData>${rows.map(row).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [`xl/${name}`, Uint8Array.from(Buffer.from(xml))]),
    ),
  );
};
