import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Metrics } from '@chulgo/domain';
import { spacing } from '../../theme';
import { FormulaDialog } from './FormulaDialog';
import { MetricCard } from './MetricCard';
import { metricNames, type MetricName } from './useReading';

export function MetricCards({ metrics }: { metrics: Metrics }) {
  const [explained, setExplained] = useState<MetricName>();
  return (
    <View style={styles.grid}>
      {metricNames.map(name => (
        <MetricCard
          key={name}
          name={name}
          metrics={metrics}
          onPress={() => setExplained(name)}
        />
      ))}
      {explained && (
        <FormulaDialog
          name={explained}
          metrics={metrics}
          onClose={() => setExplained(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
