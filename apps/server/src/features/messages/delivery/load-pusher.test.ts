import { globSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { packageFile } from '../../../package-file.ts';
import { pushesFrom } from './load-pusher.ts';

test.for([
  undefined,
  'http://localhost:8080',
  'https://127.0.0.1',
  'https://van.localhost',
  'https://van.example.com',
  'https://vans.example',
  'https://van.test',
])('a server whose address is %s sends no push', (publicUrl) => {
  expect(pushesFrom(publicUrl)).toBe(false);
});

test('only `serve` can give a sender the internet: no test, benchmark or trial does', () => {
  const folders = '{apps/server/{src,dev,test},packages/*/{src,testing},bench,e2e,scripts}';
  const files = globSync(`${folders}/**/*.ts`, { cwd: packageFile('.') });
  const holding = (words: RegExp) =>
    files.filter((file) => words.test(readFileSync(packageFile(file), 'utf8'))).sort();

  expect(holding(/'the\sinternet'/)).toEqual([
    'apps/server/src/features/messages/delivery/load-pusher.ts',
    'packages/gateways/src/push/index.ts',
  ]);
  expect(holding(/loadPusher\(/)).toEqual([
    'apps/server/src/cli/commands/serve.ts',
    'apps/server/src/features/messages/delivery/load-pusher.ts',
  ]);
});
