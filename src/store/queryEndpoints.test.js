import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FEATURES_DIRECTORY = 'src/features';

function hasQueryEndpoint(filePath) {
  const source = readFileSync(path.join(FEATURES_DIRECTORY, filePath), 'utf8');
  return /build\.(query|infiniteQuery)\(/.test(source);
}

test('queryEndpoints.js imports every module that defines a query', () => {
  const expectedNames = readdirSync(FEATURES_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('Api.js') && hasQueryEndpoint(filePath))
    .map((filePath) => path.basename(filePath, '.js'));

  const source = readFileSync('src/store/queryEndpoints.js', 'utf8');

  expect(source.match(/\w+Api(?=';)/g).sort()).toEqual(expectedNames.sort());
});
