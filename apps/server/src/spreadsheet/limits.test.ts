import { FILE_LIMITS } from '@pickup/core/contract/spreadsheet';
import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readWorkbook } from './index.ts';
import { writeWorkbook } from './write-workbook.ts';

const { rows, columns } = FILE_LIMITS;

function xlsxOf(sheetData: string): Uint8Array {
  const parts = unzipSync(writeWorkbook([{ name: '명단', rows: [['가'.repeat(300)]] }]));
  const sheet = Buffer.from(`<worksheet><sheetData>${sheetData}</sheetData></worksheet>`);
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': sheet }, { level: 1 });
}

const xlsxRows = (count: number, cell: string): string =>
  Array.from(
    { length: count },
    (_, row) => `<row r="${row + 1}">${cell.repeat(columns)}</row>`,
  ).join('');

test.each([
  ['a CSV with every cell filled', () => `${'1,'.repeat(columns - 1)}1\n`.repeat(rows)],
  ['an xlsx with too many cells', () => xlsxOf(xlsxRows(6000, '<c><v>1</v></c>'))],
  [
    'an HTML table with too many cells',
    () => `<table>${`<tr>${'<td>1</td>'.repeat(columns)}</tr>`.repeat(6000)}</table>`,
  ],
  ['an xlsx that repeats one long text', () => xlsxOf(xlsxRows(300, '<c t="s"><v>0</v></c>'))],
])('%s is refused', async (_, file) => {
  const reading = readWorkbook(Buffer.from(file())).then(() => 'read');
  await expect(reading).rejects.toMatchObject({ code: 'file_too_large' });
});

test('a roster with every row, and a note in the last column, is read', async () => {
  const line = `김민준,010-0000-1234,"월,수,금",1호차${','.repeat(columns - 4)}메모\n`;
  const [sheet] = await readWorkbook(Buffer.from(line.repeat(rows)));
  expect(sheet?.lines).toHaveLength(rows);
  expect(sheet?.lines.at(-1)?.split('\t')).toHaveLength(columns);
});
