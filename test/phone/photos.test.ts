import { Platform } from 'react-native';
import { photos } from '../../phone/photos';
import { native } from './native';

const { launchCamera, launchImageLibrary } = native.ImagePicker;

const photo = name => ({ uri: `file:///tmp/${name}.jpg`, fileSize: 900 });

function pickerAnswers(response) {
  for (const launch of [launchCamera, launchImageLibrary]) {
    launch.mockImplementation((_options, answer) => answer(response));
  }
}

describe.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('the %s', (source, launch) => {
  test('gives a photo, scaled down and not saved to the gallery', async () => {
    pickerAnswers({ assets: [photo('a')] });
    expect(await photos.pick(source, 1)).toEqual({
      outcome: 'picked',
      uris: [photo('a').uri],
    });
    expect(launch.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      maxWidth: 2560,
      maxHeight: 2560,
      // Either of these would need access to the whole library.
      saveToPhotos: false,
      includeExtra: false,
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
    [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'failed'],
    [{ assets: [] }, 'failed'],
    [{ assets: [{ ...photo('a'), fileSize: 0 }] }, 'failed'],
    [{ assets: [{ uri: photo('a').uri }, photo('b')] }, 'failed'],
  ])('reads %j as %s', async (response, outcome) => {
    pickerAnswers(response);
    expect(await photos.pick(source, 5)).toEqual({ outcome });
  });
});

test('the library needs no permission, and is held to the limit', async () => {
  pickerAnswers({ assets: ['a', 'b', 'c'].map(photo) });
  const { uris } = await photos.pick('library', 2);
  expect(uris).toEqual([photo('a').uri, photo('b').uri]);
  expect(launchImageLibrary.mock.calls[0][0].selectionLimit).toBe(2);
  expect(native.RNPermissions.request).not.toHaveBeenCalled();
});

test.each([
  ['blocked', 'denied'],
  ['denied', 'denied'],
  ['unavailable', 'unavailable'],
])('camera access that is %s stops only iOS', async (access, outcome) => {
  pickerAnswers({ assets: [photo('a')] });
  native.RNPermissions.request.mockResolvedValue(access);
  expect({
    outcome: (await photos.pick('camera', 1)).outcome,
    asked: native.RNPermissions.request.mock.calls.flat(),
    launches: launchCamera.mock.calls.length,
  }).toEqual(
    Platform.select({
      ios: { outcome, asked: ['ios.permission.CAMERA'], launches: 0 },
      android: { outcome: 'picked', asked: [], launches: 1 },
    }),
  );
});
