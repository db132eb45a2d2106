import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { remoteStage } from './stage-client.ts';

/** For Jest, whose two projects both lie two folders below the root. */
export async function spawnStage(serverPort = 0) {
  const child = spawn(
    process.execPath,
    ['../../e2e/acceptance/serve-stage.ts', String(serverPort)],
    {
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  for await (const url of createInterface(child.stdout)) {
    child.stdout.pipe(process.stdout);
    const stop = async () => {
      child.stdin.end();
      await exited;
    };
    return { ...remoteStage(url), stop };
  }
  throw new Error('The stage did not start');
}
