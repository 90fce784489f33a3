import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles';
import { radius, spacing, tones, type Tone } from '../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const icons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export function Banner({
  tone = 'primary',
  icon = icons[tone],
  title,
  message,
  action,
}: Props) {
  const { colors } = useTheme().theme;
  const { ink, ground } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[ground] }]}
    >
      <Icon name={icon} color={ink} />
      <View style={layout.fill}>
        {title ? (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        ) : null}
        {message ? <Text>{message}</Text> : null}
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[layout.control, styles.action]}
          >
            <Text variant="strong" color={ink} style={styles.link}>
              {action.title}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  action: { marginBottom: -spacing.sm },
  link: { flexShrink: 1, textDecorationLine: 'underline' },
});
