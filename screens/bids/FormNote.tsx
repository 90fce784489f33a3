import { View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { layout } from '../../styles';
import { radius, spacing } from '../../theme';

interface Props extends Action {
  note: string;
  disabled?: boolean;
}

/** Says where the form's values came from, beside the way to take them back. */
export function FormNote({ note, ...action }: Props) {
  const styles = useStyles();
  return (
    <View role="status" style={[layout.row, styles.note]}>
      <Text variant="caption" style={layout.fill}>
        {note}
      </Text>
      <Button kind="quiet" {...action} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: {
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
}));
