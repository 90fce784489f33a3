// Inspects what .ci/phone built, prints its sizes, and fails on anything that must not ship.
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { missingGlobals } from './phoneGlobals.mjs';

const built = name => join(process.argv[2], name);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function megabytes(...paths) {
  const bytes = paths.reduce((sum, path) => sum + statSync(path).size, 0);
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

const linked = readJson(built('config.json')).dependencies;

function unlinkedLibraries(sources, platform) {
  const libraries = new Set(
    sources.flatMap(
      path => path.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? [],
    ),
  );
  return [...libraries].filter(
    name =>
      existsSync(`node_modules/${name}/android`) &&
      !linked[name]?.platforms[platform],
  );
}

async function inspect(platform) {
  const bundle = built(`${platform}.js`);
  const sources = readJson(built(`${platform}.map`)).sources.map(path =>
    relative('.', path),
  );
  const own = sources.filter(
    path => /\.[jt]sx?$/.test(path) && !path.includes('node_modules/'),
  );
  console.log(
    `${platform}: ${sources.length} modules (${own.length} of the app's own),`,
    `${megabytes(bundle)} of JavaScript,`,
    `${megabytes(built(`${platform}.hbc`))} of bytecode`,
  );

  const faults = [
    ...own
      .filter(path => /^(dev|test|bench|server)\//.test(path))
      .map(path => `the bundle holds ${path}`),
    ...unlinkedLibraries(sources, platform).map(
      name => `${name} is not linked`,
    ),
    ...(await missingGlobals(own)),
  ];
  if (!own.includes('index.js')) {
    faults.push("the source map does not name the app's files");
  }
  if (!readFileSync(bundle, 'utf8').includes(process.env.CHULGO_API_URL)) {
    faults.push('the bundle does not hold CHULGO_API_URL');
  }
  for (const fault of faults) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}

await inspect('android');
await inspect('ios');

const fonts = [
  'assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
].flatMap(folder => readdirSync(folder).map(name => join(folder, name)));
console.log(`fonts: ${fonts.length} files, ${megabytes(...fonts)}`);
console.log(`native libraries: ${Object.keys(linked).length}`);
