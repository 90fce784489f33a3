import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse } from 'node:path';
import app from '../../app.json';
import { dependencies } from '../../package.json';
import { fonts, themes } from '../../theme';
import { readXml } from './readXml';

const main = 'android/app/src/main';
const manifest = `${main}/AndroidManifest.xml`;
const resourceFiles = readdirSync(`${main}/res`, { recursive: true })
  .filter(path => parse(path).ext)
  .map(path => `${main}/res/${path}`);

const permissionsIn = path => readXml(path).manifest['uses-permission'] ?? [];

function resourcesIn(path) {
  const [kind] = parse(parse(path).dir).name.split('-');
  if (kind !== 'values') {
    return [`@${kind}/${parse(path).name}`];
  }
  return Object.entries(readXml(path).resources).flatMap(([type, items]) =>
    [items].flat().map(item => `@${type}/${item.name}`),
  );
}

test("with the libraries' manifests merged in, the app asks only for what it uses", () => {
  const all = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .concat(manifest)
    .flatMap(permissionsIn);
  const removed = all
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  const asked = all
    .filter(({ name }) => !removed.includes(name))
    .map(({ name }) => name.replace('android.permission.', ''));
  expect(new Set(asked)).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]),
  );
  expect(readXml(manifest).manifest.application.allowBackup).toBe('false');
});

test('each XML file is well formed, and names only resources that exist', () => {
  const documents = [manifest, ...resourceFiles]
    .filter(path => path.endsWith('.xml'))
    .map(readXml);
  const named = JSON.stringify(documents).match(/@[a-z]+\/\w+/g);
  const defined = resourceFiles.flatMap(resourcesIn);
  const fromAppCompat = /^@\w+\/abc_/;
  expect(
    named.filter(name => !defined.includes(name) && !fromAppCompat.test(name)),
  ).toEqual([]);
  expect(defined).toContain('@drawable/ic_notification');
});

test.each([
  ['values', themes.light.lightColors],
  ['values-night', themes.dark.darkColors],
])("%s has the theme's colours", (folder, { primary, background }) => {
  const { color } = readXml(`${main}/res/${folder}/colors.xml`).resources;
  expect(
    Object.fromEntries(color.map(each => [each.name, each['#text']])),
  ).toMatchObject({ primary, background });
});

test('the component and the fonts go by the names that the app uses', () => {
  expect(
    readFileSync(`${main}/java/com/chulgo/dealer/MainActivity.kt`, 'utf8'),
  ).toContain(`"${app.name}"`);
  expect(
    readdirSync('assets/fonts')
      .map(file => parse(file).name)
      .sort(),
  ).toEqual(Object.values(fonts).sort());
});
