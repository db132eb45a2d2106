import { FILE_LIMITS } from '../contract/spreadsheet.ts';
import type { ErrorCatalogue } from './catalogue.ts';

const { megabytes, unpackedMegabytes, rows, columns, filledCells, exportedRows } = FILE_LIMITS;

export const importErrors = {
  file_unreadable: {
    status: 400,
    en: 'This file could not be read as a table. Save it again as xlsx or CSV.',
    ko: '표로 읽을 수 없는 파일입니다. xlsx나 CSV로 다시 저장해 주세요.',
  },
  file_locked: {
    status: 400,
    en: 'This file has a password. Save a copy without one, or paste its cells.',
    ko: '암호가 걸린 파일입니다. 암호 없이 저장하거나 셀을 복사해 붙여 넣어 주세요.',
  },
  file_empty: {
    status: 400,
    en: 'This file has no rows. Choose the file that holds the roster.',
    ko: '내용이 없는 파일입니다. 명단이 들어 있는 파일을 골라 주세요.',
  },
  file_too_large: {
    status: 413,
    en: `A file may be ${megabytes} MB, or ${unpackedMegabytes} MB once unpacked, with ${filledCells} filled cells. Copy the roster alone into a new file.`,
    ko: `파일은 ${megabytes}MB(압축을 풀면 ${unpackedMegabytes}MB), 내용이 있는 셀 ${filledCells}개까지 읽을 수 있습니다. 명단만 새 파일에 복사해 주세요.`,
  },
  too_many_rows: {
    status: 413,
    en: `A sheet may have ${rows} rows and ${columns} columns. Split it, and import each part.`,
    ko: `시트는 ${rows}행, ${columns}열까지 읽을 수 있습니다. 나누어서 가져와 주세요.`,
  },
  later_import: {
    status: 409,
    en: 'Another file has been imported since. Undo that one first.',
    ko: '그 뒤에 가져온 파일이 있습니다. 나중에 가져온 것부터 되돌려 주세요.',
  },
  export_too_large: {
    status: 413,
    en: `An export may have ${exportedRows} rows. Choose fewer days.`,
    ko: `한 번에 ${exportedRows}행까지 내보낼 수 있습니다. 기간을 줄여 주세요.`,
  },
} satisfies ErrorCatalogue;
