import type { FeedFilter } from '@chulgo/domain';
import { selectFilter } from '../../store/feed/selectors';
import { filterChanged } from '../../store/feed/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

const isSet = (value: unknown) => value !== false && String(value ?? '') !== '';

export function useFilter() {
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  const { sort, ...conditions } = filter;
  return {
    filter,
    /** Whether the filter can hide a request. The order alone can't. */
    isNarrowed: Object.values(conditions).some(isSet),
    change: (changes: FeedFilter) =>
      dispatch(filterChanged({ ...filter, ...changes })),
    clear: () => dispatch(filterChanged({ sort })),
  };
}
