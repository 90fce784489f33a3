import { limits } from '@chulgo/domain';
import { accountApi } from '../api/account';
import type { Answer } from '../api/client';
import { dealsApi } from '../api/deals';
import { failureIn, isPassing, type Failure } from '../api/failure';
import { uploadPhoto } from '../api/media';
import { selectOwnerId } from './session';
import type { AppThunk } from './types';
import {
  canRetry,
  selectUpload,
  selectUploads,
  uploadAdded,
  uploadChanged,
  uploadRemoved,
  type Upload,
  type UploadTarget,
} from './uploads';

/** Ends with `null` when the photo is attached. A failure also stays on the upload. */
type Attempt = AppThunk<Promise<Failure | null>>;
type Sendable = Pick<Upload, 'id' | 'target' | 'path'>;

const unreadable: Failure = { code: 'unsupported_image' };
const discarded: Failure = { code: 'not_found' };
const { submitApplication, updateProfile } = accountApi.endpoints;
const { attachPhoto } = dealsApi.endpoints;
const untracked = { track: false };

const attach =
  (
    target: UploadTarget,
    path: string,
  ): AppThunk<Promise<{ error?: unknown }>> =>
  dispatch => {
    switch (target.kind) {
      case 'idCard':
        return dispatch(
          submitApplication.initiate(
            { ...target.applicant, idCardPath: path },
            untracked,
          ),
        );
      case 'profile':
        return dispatch(updateProfile.initiate({ photoPath: path }, untracked));
      case 'delivery':
        return dispatch(
          attachPhoto.initiate({ dealId: target.dealId, path }, untracked),
        );
    }
  };

const transfer =
  ({
    id,
    target,
    path,
  }: Sendable): AppThunk<Promise<Answer<{ path: string }>>> =>
  async (dispatch, _getState, { client, device }) => {
    if (path) {
      return { data: { path } };
    }
    const form = await device.files.formOf(id).catch(() => null);
    return form
      ? uploadPhoto(client, target.kind, form, progress =>
          dispatch(uploadChanged({ id, progress })),
        )
      : { error: unreadable };
  };

const send =
  (upload: Sendable): Attempt =>
  async (dispatch, getState) => {
    const { id, target } = upload;
    const { data, error } = await dispatch(transfer(upload));
    if (error) {
      dispatch(uploadChanged({ id, failure: error }));
      return error;
    }
    if (!selectUpload(getState(), id)) {
      return discarded;
    }
    dispatch(uploadChanged({ id, path: data.path, progress: 1 }));
    const failure = failureIn(await dispatch(attach(target, data.path)));
    if (failure) {
      // The server erases a photo that stays unattached, so after a refusal Retry starts afresh.
      dispatch(
        uploadChanged({
          id,
          failure,
          path: isPassing(failure) ? data.path : null,
        }),
      );
    } else {
      await dispatch(discardUpload(id));
    }
    return failure;
  };

/** Keeps a copy of a picked photo, uploads it and attaches it to its target. */
export const addUpload =
  ({ uri, target }: { uri: string; target: UploadTarget }): Attempt =>
  async (dispatch, getState, { device }) => {
    const id = device.randomUuid();
    const ownerId = selectOwnerId(getState());
    const failure = await device.files.keep(uri, id).then(
      ({ bytes }): Failure | null =>
        bytes > limits.imageBytes ? { code: 'too_large' } : null,
      () => unreadable,
    );
    if (selectOwnerId(getState()) !== ownerId) {
      await dispatch(discardUpload(id));
      return { code: 'unauthenticated' };
    }
    // An account has one ID card and one profile photo, so a new pick replaces a failed one.
    for (const earlier of selectUploads(getState())) {
      if (target.kind !== 'delivery' && earlier.target.kind === target.kind) {
        void dispatch(discardUpload(earlier.id));
      }
    }
    dispatch(uploadAdded({ id, target, failure }));
    return failure ?? dispatch(send({ id, target, path: null }));
  };

/** Give a `target` if it has changed since, as when an applicant corrects the form. */
export const retryUpload =
  (id: string, target?: UploadTarget): Attempt =>
  async (dispatch, getState) => {
    const upload = selectUpload(getState(), id);
    if (!upload || !canRetry(upload)) {
      return upload?.failure ?? { code: 'conflict' };
    }
    const again = {
      ...upload,
      target: target ?? upload.target,
      failure: null,
      progress: 0,
    };
    dispatch(uploadChanged(again));
    return dispatch(send(again));
  };

export const discardUpload =
  (id: string): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { device }) => {
    dispatch(uploadRemoved(id));
    return device.files.remove(id).catch(console.warn);
  };
