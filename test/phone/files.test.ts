import { Platform } from 'react-native';
import { files } from '../../phone/files';
import { native, relaunch } from './native';
import { disk } from './native/fileSystem';
import { installPhoneGlobals } from './phoneGlobals';

installPhoneGlobals();

const pickerPaths = Platform.select({
  ios: [
    '/var/mobile/Containers/Data/Application/A/tmp/1B2C.jpg',
    '/Users/김 민준/Library/Developer/CoreSimulator/tmp/1B2C.png',
  ],
  android: [
    '/data/user/0/com.chulgo.dealer/cache/rn_image_picker_lib_temp_1.jpg',
  ],
});

function picked(bytes, path = pickerPaths[0]) {
  disk.files.set(path, bytes);
  return `file://${encodeURI(path)}`;
}

test.each(pickerPaths)('takes %s over, out of backups', async path => {
  expect(await files.keep(picked(900, path), 'a')).toEqual({ bytes: 900 });
  expect([...disk.files.keys()]).toEqual([`${disk.documents}/uploads/a`]);
  expect(disk.folders.get(`${disk.documents}/uploads`)).toEqual({
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a second photo under one name replaces the first', async () => {
  await files.keep(picked(900), 'a');
  expect(await files.keep(picked(700), 'a')).toEqual({ bytes: 700 });
});

test("a kept photo is sent, as a typed part, after the app's folder moves", async () => {
  await files.keep(picked(900), 'a');
  const [before] = disk.files.keys();
  const after = before.replace(disk.documents, '/moved');
  disk.files = new Map([[after, 900]]);
  disk.documents = '/moved';

  relaunch();
  const later = require('../../phone/files').files;
  expect(await later.uriOf('a')).toBe(`file://${after}`);
  expect((await later.formOf('a')).getParts()).toMatchObject([
    {
      uri: `file://${after}`,
      headers: {
        'content-disposition': 'form-data; name="file"; filename="a"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('a photo that is gone can be neither kept nor sent', async () => {
  await expect(files.keep('file:///gone.jpg', 'a')).rejects.toThrow('no such');
  await expect(files.formOf('a')).rejects.toThrow('no such');
});

test('removing fails only while the copy is still there', async () => {
  await files.keep(picked(900), 'a');
  jest
    .spyOn(native.ReactNativeFs, 'unlink')
    .mockRejectedValueOnce(new Error('busy'));
  await expect(files.remove('a')).rejects.toThrow('busy');

  await Promise.all([files.remove('a'), files.remove('a')]);
  expect(disk.files.size).toBe(0);
});
