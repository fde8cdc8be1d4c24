// Fails when a phone bundle in the export directory `process.argv[2]` contains development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/(dev|e2e|mobile\/tests)\/|node_modules\/(react-native-web|sql\.js)\//;

for (const platform of ['android', 'ios']) {
  const directory = path.join(process.argv[2] ?? '', '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);

  assert(sources.includes('/mobile/index.tsx'), `the ${platform} bundle lacks /mobile/index.tsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
