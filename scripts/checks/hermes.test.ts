import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { ROOT } from '../project.ts';

const APP = join(ROOT, 'apps/mobile');

test('hermes.d.ts describes the release that React Native ships', () => {
  const shipped = readFileSync(
    join(ROOT, 'node_modules/react-native/sdks/.hermesv1version'),
    'utf8',
  );
  const [release] = /\d+/.exec(shipped)!;
  expect(readFileSync(join(APP, 'hermes.d.ts'), 'utf8')).toContain(`Hermes ${release},`);
});

/** The lines that the app's type check refuses. */
function refusedOf(lines: string[]) {
  const { config } = ts.readConfigFile(join(APP, 'tsconfig.source.json'), (path) =>
    ts.sys.readFile(path),
  );
  const { options, fileNames } = ts.parseJsonConfigFileContent(config, ts.sys, APP);
  const probe = join(APP, 'probe.ts');
  const host = ts.createCompilerHost(options);
  host.readFile = (path) => (path === probe ? lines.join(';\n') : ts.sys.readFile(path));
  // With the whole app, because any package's types can bring in a later standard library.
  const program = ts.createProgram([probe, ...fileNames], options, host);
  const source = program.getSourceFile(probe)!;
  return program
    .getSemanticDiagnostics(source)
    .map(({ start }) => lines[source.getLineAndCharacterOfPosition(start!).line]);
}

test('the app’s type check refuses what Hermes lacks', () => {
  const present = ['[1].findLast(Boolean)', '[1].toReversed()', 'Map.groupBy([1], String)'];
  const lacking = ['[1].toSorted()', 'Array.fromAsync([1])', 'RegExp.escape("")', 'Temporal.Now'];
  expect(refusedOf([...present, ...lacking])).toEqual(lacking);
});
