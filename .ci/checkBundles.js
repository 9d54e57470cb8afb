// Fails if a release bundle in the export directory holds a module from dev/ or test/.
const assert = require('node:assert/strict');
const fs = require('node:fs');

const [exportDirectory] = process.argv.slice(2);
const sourceMapPaths = fs.globSync(`${exportDirectory}/**/*.js.map`);
assert.equal(sourceMapPaths.length, 2, 'expected one source map per platform');

for (const sourceMapPath of sourceMapPaths) {
  const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sources = sections.flatMap(({ map }) => map.sources);
  assert.ok(sources.includes('/App.js'), `${sourceMapPath} does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test)\//.test(source)),
    []
  );
}
