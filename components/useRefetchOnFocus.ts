import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Query } from './QueryState';

/** For a tab's first screen. It stays mounted, and no event says that its data has changed. */
export function useRefetchOnFocus({ refetch }: Query) {
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
}
