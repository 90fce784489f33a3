import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { limits } from '@chulgo/domain';
import type { PhotoPick, Photos } from '../device/photos';

const scaledDown = {
  mediaType: 'photo',
  maxWidth: limits.imageSide,
  maxHeight: limits.imageSide,
  quality: 0.8,
} as const;

const errorOutcomes = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
  others: 'failed',
} as const;

function pickOf(response: ImagePickerResponse, limit: number): PhotoPick {
  if (response.didCancel) {
    return { outcome: 'cancelled' };
  }
  if (response.errorCode) {
    return { outcome: errorOutcomes[response.errorCode] };
  }
  // Without the system's photo picker, Android shows a file chooser that ignores the limit.
  const assets = response.assets?.slice(0, limit) ?? [];
  // A photo that could not be fetched from the cloud has an address but no bytes.
  const uris = assets.flatMap(({ uri, fileSize }) =>
    uri && fileSize ? [uri] : [],
  );
  return uris.length > 0 && uris.length === assets.length
    ? { outcome: 'picked', uris }
    : { outcome: 'failed' };
}

async function takePhoto(): Promise<PhotoPick> {
  // Android hands over to the camera app, which needs no permission of ours.
  // iOS would open a black viewfinder after a refusal, so it is asked first.
  if (Platform.OS === 'ios') {
    const access = await request(PERMISSIONS.IOS.CAMERA);
    if (access !== 'granted') {
      return { outcome: access === 'unavailable' ? 'unavailable' : 'denied' };
    }
  }
  return pickOf(
    await launchCamera({ ...scaledDown, presentationStyle: 'fullScreen' }),
    1,
  );
}

async function choosePhotos(limit: number): Promise<PhotoPick> {
  return pickOf(
    await launchImageLibrary({ ...scaledDown, selectionLimit: limit }),
    limit,
  );
}

export const photos: Photos = {
  pick: (source, limit) =>
    source === 'camera' ? takePhoto() : choosePhotos(limit),
};
