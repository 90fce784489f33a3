import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { RefreshControl } from 'react-native';

/** The spinner follows the pull alone, so a fetch in the background never shifts the content. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const { colors } = useTheme().theme;
  const [refreshing, setRefreshing] = useState(false);

  async function onPull() {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    refresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onPull}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
