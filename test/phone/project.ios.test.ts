import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parse } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { name } from '../../app.json';
import { fonts, themes } from '../../theme';
import { readXml } from './readXml';

const read = path => readFileSync(`ios/Chulgo/${path}`, 'utf8');
const info = plist.parse(read('Info.plist'));

const sections = xcode
  .project('ios/Chulgo.xcodeproj/project.pbxproj')
  .parseSync().hash.project.objects;
const objects = Object.assign({}, ...Object.values(sections));

/** The paths, from ios/, of what a build phase takes. */
function pathsIn(phase) {
  const [{ files }] = Object.values(sections[phase]);
  return files
    .map(({ value }) => objects[objects[value].fileRef])
    .flatMap(file => file.children?.map(({ value }) => objects[value]) ?? file)
    .map(file => file.path.replaceAll('"', ''));
}

test('the project compiles each Swift file, and bundles files that exist', () => {
  expect(pathsIn('PBXSourcesBuildPhase').sort()).toEqual(
    readdirSync('ios/Chulgo')
      .filter(file => file.endsWith('.swift'))
      .map(file => `Chulgo/${file}`),
  );
  const resources = pathsIn('PBXResourcesBuildPhase');
  expect(resources.filter(path => !existsSync(`ios/${path}`))).toEqual([]);
  expect(resources).toContain('Chulgo/PrivacyInfo.xcprivacy');
  expect(plist.parse(read('PrivacyInfo.xcprivacy')).NSPrivacyTracking).toBe(
    false,
  );
  expect(read('SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
});

test("each of the theme's fonts is registered, and carries that name inside", () => {
  const files = readdirSync('assets/fonts');
  expect(pathsIn('PBXResourcesBuildPhase')).toContain('../assets/fonts');
  expect(info.UIAppFonts).toEqual([
    ...files.map(file => `fonts/${file}`),
    'Ionicons.ttf',
  ]);
  for (const family of Object.values(fonts)) {
    const file = files.find(each => parse(each).name === family);
    const postScriptName = Buffer.from(family, 'utf16le').swap16();
    expect(readFileSync(`assets/fonts/${file}`).includes(postScriptName)).toBe(
      true,
    );
  }
});

test.each(info.CFBundleLocalizations)(
  'the name and each usage string are worded in %s',
  language => {
    const path = `${language}.lproj/InfoPlist.strings`;
    const keys = read(path)
      .trim()
      .split('\n')
      .map(line => line.match(/^"(\w+)" = "[^"]+";$/)?.[1]);
    expect(keys).toEqual(
      Object.keys(info).filter(key => /DisplayName|UsageDescription/.test(key)),
    );
    expect(keys).toContain('NSCameraUsageDescription');
    expect(pathsIn('PBXResourcesBuildPhase')).toContain(`Chulgo/${path}`);
  },
);

test("the launch screen's pictures and the icons exist, on the theme's background", () => {
  const catalogue = set =>
    JSON.parse(read(`Images.xcassets/${set}/Contents.json`));
  const { image, namedColor } = readXml('ios/Chulgo/LaunchScreen.storyboard')
    .document.resources;
  for (const set of ['AppIcon.appiconset', `${image.name}.imageset`]) {
    expect(readdirSync(`ios/Chulgo/Images.xcassets/${set}`).sort()).toEqual(
      [
        'Contents.json',
        ...catalogue(set).images.map(each => each.filename),
      ].sort(),
    );
  }
  const backgrounds = catalogue(`${namedColor.name}.colorset`)
    .colors.map(({ color }) => color.components)
    .map(({ red, green, blue }) =>
      `#${red}${green}${blue}`.replaceAll('0x', ''),
    );
  expect(backgrounds).toEqual([
    themes.light.lightColors.background,
    themes.dark.darkColors.background,
  ]);
});
