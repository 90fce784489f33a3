import type { MediaKind, PhotoQuery, Uploaded } from '@chulgo/domain';
import { api, onlyIfFailed } from './base';
import type { Client } from './client';

const transferTimeoutMs = 120_000;

function dataUriOf(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

type PhotoAddress = PhotoQuery & { path: string };

const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    photo: build.query<string, PhotoAddress>({
      query: ({ path, size }) => ({
        url: path,
        params: { size },
        responseType: 'blob',
        timeout: transferTimeoutMs,
      }),
      transformResponse: dataUriOf,
      providesTags: onlyIfFailed,
    }),
  }),
});

/** A private photo as a data URI, since the session's token can't go in an image's address. */
export function usePhotoQuery(
  photo: PhotoAddress,
  options?: { skip: boolean },
) {
  return mediaApi.usePhotoQuery(photo, {
    ...options,
    refetchOnMountOrArgChange: false,
  });
}

export function uploadPhoto(
  client: Client,
  kind: MediaKind,
  form: FormData,
  onProgress: (fraction: number) => void,
) {
  return client.send<Uploaded>({
    method: 'POST',
    url: '/media',
    params: { kind },
    data: form,
    timeout: transferTimeoutMs,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
