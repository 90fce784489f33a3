import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { layout } from '../../styles';
import { spacing } from '../../theme';

export function SectionHeading({
  title,
  count,
}: {
  title: string;
  count?: number;
}) {
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      style={[layout.row, styles.heading]}
    >
      <Text variant="title" style={layout.shrink}>
        {title}
      </Text>
      <Text variant="figure" color="muted">
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
