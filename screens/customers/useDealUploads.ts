import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectUploads } from '../../store/uploads';

/** The state of the photos that are not on the deal yet. */
export function useDealUploads(dealId: string) {
  return useAppSelector(state => {
    const uploads = selectUploads(state).filter(
      ({ target }) => target.kind === 'delivery' && target.dealId === dealId,
    );
    return {
      anySending: uploads.some(upload => !upload.failure),
      anyFailed: uploads.some(upload => upload.failure),
    };
  }, shallowEqual);
}
