import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { layout } from '../styles';
import { radius, spacing } from '../theme';
import { Icon } from './Icon';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
) {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 3000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const failed = type === 'error';
  // The library only slides a toast away, where a screen reader would still find it.
  return isVisible ? (
    <View
      role="status"
      style={[layout.row, styles.toast, failed && styles.failed]}
    >
      <Icon
        name={failed ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        color="onPrimary"
      />
      <Text variant="strong" color="onPrimary" style={layout.shrink}>
        {text1}
      </Text>
    </View>
  ) : null;
}

const config: ToastConfig = {
  success: params => <Message {...params} />,
  error: params => <Message {...params} />,
};

export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={config} topOffset={top + spacing.sm} />;
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  failed: { backgroundColor: colors.error },
}));
