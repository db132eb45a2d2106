export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  megabytes: 16,
  unpackedMegabytes: 64,
  rows: 30_000,
  columns: 200,
  filledCells: 750_000,
  exportedRows: 100_000,
};
