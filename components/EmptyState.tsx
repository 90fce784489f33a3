import { View } from 'react-native';
import { layout } from '../styles';
import { radius, spacing } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={[layout.centered, styles.state]}>
      <View style={[layout.centered, styles.disc]}>
        <Icon name={icon} size={28} />
      </View>
      <Text variant="title" style={layout.centeredText}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" style={layout.centeredText}>
          {message}
        </Text>
      ) : null}
      {action && (
        <Button compact kind="secondary" {...action} style={styles.action} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  disc: {
    width: 64,
    height: 64,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  action: { minWidth: 140, maxWidth: '100%', marginTop: spacing.sm },
}));
