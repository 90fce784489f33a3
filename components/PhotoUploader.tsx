import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { addUpload, retryUpload } from '../store/uploadQueue';
import { canRetry, selectUploads, type UploadTarget } from '../store/uploads';
import { layout } from '../styles';
import { PhotoButtons } from './PhotoButtons';
import { UploadRow } from './UploadRow';

interface Props {
  target: UploadTarget;
  /** How many more photos the target takes. Leave it out where a new photo replaces the old. */
  room?: number;
}

/** Picks photos, uploads them at once and attaches them to their target. */
export function PhotoUploader({ target, room }: Props) {
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(selectUploads).filter(upload =>
    shallowEqual(upload.target, target),
  );
  const sending = uploads.filter(upload => !upload.failure).length;
  const limit =
    room === undefined
      ? 1 - sending
      : room - sending - uploads.filter(canRetry).length;
  return (
    <View style={layout.stack}>
      {uploads.map(upload => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => dispatch(retryUpload(upload.id))}
        />
      ))}
      <PhotoButtons
        limit={limit}
        disabled={limit < 1}
        onPicked={uris =>
          uris.forEach(uri => dispatch(addUpload({ uri, target })))
        }
      />
    </View>
  );
}
