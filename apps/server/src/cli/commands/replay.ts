import { Command, Option } from 'commander';
import { OperatorError } from '../../operator-error.ts';
import type { ReplayOptions } from '../../replay/replay.ts';

type Options = ReplayOptions & { email: string; password: string };

async function replayAll(folder: string, wanted: string[], options: Options): Promise<void> {
  const [
    { logIn, logOut },
    { getSite },
    { apiClient },
    { staySignedIn },
    { replay },
    { readTraces },
  ] = await Promise.all([
    import('@pickup/core/contract/accounts'),
    import('@pickup/core/contract/site'),
    import('../../http/client.ts'),
    import('../../replay/invented-staff.ts'),
    import('../../replay/replay.ts'),
    import('../../replay/traces.ts'),
  ]);
  const recorded = await readTraces(folder);
  const traces = (wanted.length > 0 ? wanted : [recorded[0]?.trip]).map((id) => {
    const trace = recorded.find(({ trip }) => trip === id);
    if (!trace) throw new OperatorError(`${folder} has no trip ${id ?? 'at all'}.`);
    return trace;
  });

  const { url, email, password } = options;
  const site = await apiClient(url)(getSite).catch(() => null);
  if (!site?.messageViewerUrl) {
    throw new OperatorError(
      `No trial answers at ${url}. A replay messages invented guardians, so it needs one.`,
    );
  }
  const admin = staySignedIn(url, await apiClient(url)(logIn, { body: { email, password } }));
  for (const trace of traces) {
    console.log(`Trip ${trace.trip}: ${url}/admin/trips/${await replay(admin, trace, options)}`);
  }
  await admin(logOut);
}

export const replayCommand = new Command('replay')
  .description('drive recorded trips through a running trial, as a chaperone’s phone would')
  .argument('<DIR>', 'a folder of fixes.csv, stops.csv and arrivals.csv')
  .argument('[TRIP...]', 'which trips; the first by default')
  .option(
    '--url <URL>',
    'the trial’s address',
    (url) => url.replace(/\/$/, ''),
    'http://127.0.0.1:8080',
  )
  .option('--email <EMAIL>', 'an administrator’s', 'director@example.com')
  .requiredOption('--password <PASSWORD>', 'as the trial printed it')
  .addOption(
    new Option('--direction <DIRECTION>', 'whether children board at the stops, or alight')
      .choices(['to_academy', 'from_academy'])
      .default('from_academy'),
  )
  .option('--live', 'take as long as the trip took')
  .action(async (folder: string, trips: string[], options: Options) => {
    const { ApiError } = await import('@pickup/core/api-error');
    await replayAll(folder, trips, options).catch((error: unknown) => {
      throw error instanceof ApiError ? new OperatorError(error.message) : error;
    });
  });
