import { Overlay } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../styles';
import { radius, spacing } from '../theme';
import { Button } from './Button';
import { FormScroll } from './FormScroll';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

export interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead. It names the action: "Withdraw bid". */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

interface Props extends Question {
  onConfirm(): void;
  onCancel(): void;
  loading?: boolean;
  children?: ReactNode;
}

const unfocusable = { accessible: false, tabIndex: -1 } as const;

/** Open while it is mounted. A tap outside does nothing, so it can't lose what was typed. */
export function Dialog({
  title,
  message,
  confirm,
  cancel,
  destructive,
  onConfirm,
  onCancel,
  loading,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay
      isVisible
      aria-label={title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
      pressableProps={unfocusable}
      backdropStyle={styles.backdrop}
      overlayStyle={styles.dialog}
    >
      <FormScroll contentContainerStyle={styles.content}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? <Text color="muted">{message}</Text> : null}
        {children}
      </FormScroll>
      <View style={[layout.buttons, styles.buttons]}>
        <Button
          compact
          kind="secondary"
          title={cancel ?? t('common.cancel')}
          onPress={onCancel}
          style={layout.buttonShare}
        />
        <Button
          compact
          kind={destructive ? 'danger' : 'primary'}
          title={confirm}
          loading={loading}
          onPress={onConfirm}
          style={layout.buttonShare}
        />
      </View>
    </Overlay>
  );
}

const padding = 20;

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  dialog: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '85%',
    padding: 0,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding, paddingBottom: spacing.sm },
  buttons: { flexWrap: 'wrap-reverse', padding, paddingTop: spacing.md },
}));
