import { read, utils } from '@e965/xlsx';
import { requestFor, type AnyInput, type Endpoint } from '@pickup/core/contract/endpoint';
import ky from 'ky';
import type { TestUser } from './academy.ts';

/** The workbook that an endpoint produces, as each sheet's rows keyed by its headings. */
export async function downloadSheets(
  url: string,
  user: TestUser,
  endpoint: Endpoint,
  input?: AnyInput,
) {
  const { path, options } = requestFor(endpoint, input, await user.token());
  const { Sheets } = read(await ky(url + path, options).arrayBuffer());
  return Object.fromEntries(
    Object.entries(Sheets).map(([name, sheet]) => [name, utils.sheet_to_json(sheet)]),
  );
}
