import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const { colors } = useTheme().theme;
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
