import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Me } from '@chulgo/domain';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';

const marks = {
  submitted: { name: 'checkmark-circle', color: 'success' },
  pending: { name: 'time', color: 'primary' },
  rejected: { name: 'alert-circle', color: 'error' },
  approved: { name: 'ellipse-outline', color: 'outline' },
} as const;

/** Where the application stands, between being sent and the first bid. */
export function ReviewSteps({ me: { status, submittedAt } }: { me: Me }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const steps = [
    'submitted',
    status === 'rejected' ? 'rejected' : 'pending',
    'approved',
  ] as const;
  const when = submittedAt ? format.dateTime(submittedAt) : '';
  return (
    <View>
      {steps.map(step => {
        const isAhead = step === 'approved';
        return (
          <View key={step} accessible style={styles.step}>
            <View style={styles.rail}>
              <Icon {...marks[step]} size={22} />
              {!isAhead && <View style={styles.line} />}
            </View>
            <View style={[layout.fill, !isAhead && styles.words]}>
              <Text variant="strong" color={isAhead ? 'muted' : 'text'}>
                {t(`application.steps.${step}.title`)}
              </Text>
              <Text variant="caption" color="muted">
                {t(`application.steps.${step}.detail`, { when })}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.divider,
  },
  words: { paddingBottom: spacing.lg },
}));
