import {
  importStudents,
  rowKey,
  type ColumnField,
  type ImportResult,
  type Side,
} from '@pickup/core/contract/roster-files';
import type { Day } from '@pickup/core/seoul-time';
import { useId, useState } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import type { NamedFile } from '@/platform/files';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@/shaken/react-query';

export type Question = ImportResult['questions'][number] & { answer?: string };

export type Period = 'now' | 'fromDay' | 'between';

/** The administrator's corrections to what the server guessed, and their word on what a file lacks. */
export interface Choices {
  sheet?: number;
  fields?: ColumnField[];
  answered: Question[];
  /** These two go by `rowKey`. */
  skipped: string[];
  sides: Record<string, Side>;
  conflicts?: Side;
  period?: Period;
  fromDay?: Day;
  toDay?: Day;
  endsMissing?: boolean;
  /** null while what is typed is not a number that can be used. */
  classMinutes?: number | null;
  seats?: number | null;
}

/** Answers about rows mean nothing once other rows or columns are read. */
export const NO_ROW_ANSWERS = { answered: [], skipped: [], sides: {} } satisfies Choices;

/** What each part of the preview is given. */
export interface PreviewProps {
  result: ImportResult;
  choices: Choices;
  choose: (change: Partial<Choices>) => void;
}

interface Import extends Omit<PreviewProps, 'result'> {
  preview: UseQueryResult<ImportResult>;
  /** The last preview that succeeded, which stays on screen while a later one fails. */
  result: ImportResult | undefined;
  saving: UseMutationResult<ImportResult, Error, void>;
}

export const answersOf = ({ answered, skipped, sides }: Choices): string[] => [
  ...answered.map((question) => [rowKey(question), question.answer].join(':')),
  ...skipped.map((row) => `${row}:skip`),
  ...Object.entries(sides).map((answer) => answer.join(':')),
];

/** The server keeps no file: each preview and the import itself send it again, with the choices. */
export function useImport(
  { bytes: file }: NamedFile,
  onSuccess: (result: ImportResult) => void,
): Import {
  const [choices, setChoices] = useState<Choices>(NO_ROW_ANSWERS);
  const query = {
    sheet: choices.sheet,
    columns: choices.fields?.join(),
    answers: answersOf(choices).join() || undefined,
    conflicts: choices.conflicts,
    fromDay: choices.fromDay,
    toDay: choices.toDay,
    missing: choices.endsMissing ? ('end' as const) : undefined,
    classMinutes: choices.classMinutes ?? undefined,
  };
  const preview = useQuery({
    queryKey: [importStudents.path, useId(), query],
    queryFn: () => call(importStudents, { file, query: { ...query, preview: 'true' } }),
    placeholderData: keepPreviousData,
    // Or every change in the academy would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const [result, setResult] = useState(preview.data);
  if (preview.data && preview.data !== result) setResult(preview.data);

  const seats = (result && seatsOfNewVans(result, choices)) ?? undefined;
  const saving = useMutation({
    mutationFn: () => change(importStudents, { file, query: { ...query, seats } }),
    onSuccess,
  });
  const choose = (changed: Partial<Choices>): void => setChoices((old) => ({ ...old, ...changed }));
  return { choices, choose, preview, result, saving };
}

/** The suggested number holds once the administrator has seen it and left it. */
export const seatsOfNewVans = (
  { lacks }: ImportResult,
  { seats = lacks.seats }: Choices,
): number | null => seats;
