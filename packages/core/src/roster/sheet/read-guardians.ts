import { Name } from '../../contract/fields.ts';
import type { ColumnField } from '../../contract/roster-files.ts';
import { attempt, Fault } from '../problems.ts';
import { readConsent, readMutedTypes, readPhones, readText } from './cells.ts';
import type { Row } from './columns.ts';
import type { PhoneCell } from './entry.ts';
import { guardianIn, isOnlyRelation, relationsIn } from './headers.ts';
import { cellAt, columnsFor, type Panel, type PanelColumn } from './panels.ts';

/** Gives a reader of a row's guardians. What it cannot use, it adds to `remarks`. */
export function guardianReader(panel: Panel): (row: Row, remarks: Fault[]) => PhoneCell[] {
  const phoneColumns = columnsFor(panel, 'guardianPhone');
  const whose = ({ header }: PanelColumn): string | null => guardianIn(header);

  const readers = phoneColumns.map((phoneColumn, order) => {
    const alike = (other: PanelColumn): boolean => whose(other) === whose(phoneColumn);
    /** The column that goes with this phone: by whom the headers name, or else by their order. */
    function companion(field: ColumnField): PanelColumn | undefined {
      const columns = columnsFor(panel, field);
      const named = columns.filter(alike)[phoneColumns.filter(alike).indexOf(phoneColumn)];
      const free = columns.filter((it) => !phoneColumns.map(whose).includes(whose(it)));
      const forAll = field !== 'guardianName' && free.length === 1;
      return named ?? free[forAll ? 0 : order];
    }
    const nameColumn = companion('guardianName');
    const consentColumn = companion('linkConsent');
    const mutedColumn = companion('mutedTypes');
    const [headerRelation = '보호자'] = relationsIn(phoneColumn.header);
    const column = whose(phoneColumn) ?? `보호자${order + 1}`;

    return (row: Row, remarks: Fault[]): PhoneCell[] => {
      const cell = cellAt(row, phoneColumn);
      const read = attempt(remarks, () => readPhones(cell));
      if (!read) return [];
      const { phones, rest } = read;
      if (!isOnlyRelation(rest)) remarks.push(new Fault('phone_set_aside', cell));

      const labels = relationsIn(rest);
      const nameCell = cellAt(row, nameColumn);
      const names = phones.length > 1 ? nameCell.split(/[,/\n]/) : [nameCell];
      const guardians = phones.map((phone, index) => {
        const name = names[index]?.trim();
        return {
          phone,
          name: attempt(remarks, () => name && readText(Name, name)) ?? '',
          relation: (labels.length === phones.length ? labels[index] : null) ?? headerRelation,
          linkConsent: attempt(remarks, () => readConsent(cellAt(row, consentColumn))) ?? null,
          mutedTypes: attempt(remarks, () => readMutedTypes(cellAt(row, mutedColumn))) ?? null,
        };
      });
      return [{ column, guardians }];
    };
  });

  return (row, remarks) => readers.flatMap((read) => read(row, remarks));
}
