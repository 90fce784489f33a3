import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { applicantSchema } from '@chulgo/domain';
import { failureSchema, type Failure } from '../api/failure';
import { sessionOpened, signedOut } from './lifecycle';

/** What the photo is attached to once it is up. An ID card submits the application. */
const targetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('idCard'), applicant: applicantSchema }),
  z.object({ kind: z.literal('profile') }),
  z.object({ kind: z.literal('delivery'), dealId: z.string() }),
]);
export type UploadTarget = z.infer<typeof targetSchema>;

export const storedUploadSchema = z.object({
  /** Also the name of the local copy. */
  id: z.string(),
  target: targetSchema,
  /** Set once the server has the photo, so that Retry attaches no second one. */
  path: z.string().nullable(),
  /** `null` while it is being sent. */
  failure: failureSchema.nullable(),
});
export type Upload = z.infer<typeof storedUploadSchema> & {
  /** From 0 to 1. */
  progress: number;
};

const initialState: Upload[] = [];

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadAdded(
      uploads,
      { payload }: PayloadAction<Pick<Upload, 'id' | 'target' | 'failure'>>,
    ) {
      uploads.push({ ...payload, path: null, progress: 0 });
    },
    uploadChanged: (
      uploads,
      { payload }: PayloadAction<Partial<Upload> & { id: string }>,
    ) =>
      uploads.map(upload =>
        upload.id === payload.id ? { ...upload, ...payload } : upload,
      ),
    uploadRemoved: (uploads, { payload: id }: PayloadAction<string>) =>
      uploads.filter(upload => upload.id !== id),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_uploads, { payload }) =>
        payload.unsent.uploads.map(upload => ({
          ...upload,
          progress: 0,
          // One with no failure was cut off when the app closed.
          failure: upload.failure ?? { code: 'offline' as const },
        })),
      )
      .addCase(signedOut, () => initialState),
  selectors: {
    selectUploads: uploads => uploads,
    selectUpload: (uploads, id: string) =>
      uploads.find(upload => upload.id === id),
  },
});

export const { uploadAdded, uploadChanged, uploadRemoved } =
  uploadsSlice.actions;
export const { selectUploads, selectUpload } = uploadsSlice.selectors;

const hopeless: Failure['code'][] = [
  'too_large',
  'unsupported_image',
  'deal_final',
];

export function canRetry({ failure }: Upload): boolean {
  return failure !== null && !hopeless.includes(failure.code);
}
