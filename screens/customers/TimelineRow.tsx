import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { radius, spacing } from '../../theme';
import { isThisYear } from './isThisYear';

interface Props {
  icon: IconName;
  title: string;
  at?: string;
  /** The dealer's own words. */
  text?: string;
  action?: ReactNode;
}

export function TimelineRow({ icon, title, at, text, action }: Props) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.row}>
      <View style={[styles.mark, layout.centered]}>
        <Icon name={icon} size={16} color="muted" />
      </View>
      <View accessible style={layout.fill}>
        <Text variant="label">{title}</Text>
        {text ? <Text selectable>{text}</Text> : null}
        {at ? (
          <Text variant="caption" color="muted">
            {isThisYear(at) ? format.dateTime(at) : format.date(at)}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  mark: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));
