import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import { OperatorError } from '../operator-error.ts';

const Millis = z.iso.datetime({ offset: true }).transform((instant) => Date.parse(instant));
const Position = { lat: z.coerce.number(), lng: z.coerce.number() };

const Fix = z.object({ trip: z.string(), route: z.string(), recordedAt: Millis, ...Position });
const Arrival = z.object({ trip: z.string(), stop: z.coerce.number(), arrivedAt: Millis });
const Stop = z.object({
  route: z.string(),
  stop: z.coerce.number(),
  name: z.string(),
  timetableMinute: z.coerce.number(),
  ...Position,
});

/** One recorded trip. Times are milliseconds since the epoch, and each list is in order. */
export interface Trace {
  trip: string;
  route: string;
  fixes: z.infer<typeof Fix>[];
  /** Stop 0 is the departure. */
  arrivals: z.infer<typeof Arrival>[];
  /** All of the route's stops, reached or not. */
  stops: z.infer<typeof Stop>[];
}

async function readTable<Row>(file: string, row: z.ZodType<Row>): Promise<Row[]> {
  const options = { columns: true, bom: true, trim: true, skip_empty_lines: true } as const;
  return parse(await readFile(file), options).map((cells, index) => {
    const { data, error } = row.safeParse(cells);
    if (error) throw new OperatorError(`${file}, row ${index + 2}:\n${z.prettifyError(error)}`);
    return data;
  });
}

/** Reads a folder of `fixes.csv`, `arrivals.csv` and `stops.csv`. */
export async function readTraces(folder: string): Promise<Trace[]> {
  const [fixes, arrivals, stops] = await Promise.all([
    readTable(join(folder, 'fixes.csv'), Fix),
    readTable(join(folder, 'arrivals.csv'), Arrival),
    readTable(join(folder, 'stops.csv'), Stop),
  ]);
  fixes.sort((a, b) => a.recordedAt - b.recordedAt);
  arrivals.sort((a, b) => a.stop - b.stop);
  stops.sort((a, b) => a.stop - b.stop);

  const arrivalsOf = Map.groupBy(arrivals, ({ trip }) => trip);
  const stopsOf = Map.groupBy(stops, ({ route }) => route);
  return Array.from(
    Map.groupBy(fixes, ({ trip }) => trip),
    ([trip, own]) => {
      const route = own[0]?.route ?? '';
      return {
        trip,
        route,
        fixes: own,
        arrivals: arrivalsOf.get(trip) ?? [],
        stops: stopsOf.get(route) ?? [],
      };
    },
  );
}
