import {
  importStudents,
  type ColumnField,
  type ImportResult,
} from '@pickup/core/contract/roster-files';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId, useState } from 'react';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import type { NamedFile } from '@/platform/files';

export type Question = ImportResult['questions'][number] & { answer?: string };

/** The administrator's corrections to what the server guessed. */
export interface Choices {
  sheet?: number;
  fields?: ColumnField[];
  answered: Question[];
}

interface Import {
  choices: Choices;
  choose: (choices: Choices) => void;
  preview: UseQueryResult<ImportResult>;
  saving: UseMutationResult<ImportResult, Error, void>;
}

/** The server keeps no file: each preview and the import itself send it again, with the choices. */
export function useImport(
  { bytes: file }: NamedFile,
  onSuccess: (result: ImportResult) => void,
): Import {
  const [choices, choose] = useState<Choices>({ answered: [] });
  const query = {
    sheet: choices.sheet,
    columns: choices.fields?.join(),
    answers: choices.answered.map(({ row, answer }) => [row, answer].join(':')).join() || undefined,
  };
  const preview = useQuery({
    queryKey: [importStudents.path, useId(), query],
    queryFn: () => call(importStudents, { file, query: { ...query, preview: 'true' } }),
    placeholderData: keepPreviousData,
    // Or every change in the academy would upload the file again.
    staleTime: 'static',
    gcTime: 0,
  });
  const saving = useMutation({
    mutationFn: () => change(importStudents, { file, query }),
    onSuccess,
  });
  return { choices, choose, preview, saving };
}
