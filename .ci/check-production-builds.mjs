// Fails if a source map of the server build or the app export lists tooling or a test.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUILD_DIRECTORIES = [
  'server/dist',
  ...['ios', 'android', 'web'].map((platform) => `mobile/dist/_expo/static/js/${platform}`),
];
const TOOLING_SOURCE = /^(\.\.\/|\/)*(dev|test|bench)\/|\.test\.tsx?$/;

function listOwnSources(directory) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
}

for (const directory of BUILD_DIRECTORIES) {
  const sources = listOwnSources(directory);
  if (sources.length === 0) throw new Error(`${directory} has no source map to check`);
  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0)
    throw new Error(`${directory} bundles ${toolingSources.join(', ')}`);
  console.log(`${directory}: ${sources.length} own source files, none from dev/, test/ or bench/`);
}
