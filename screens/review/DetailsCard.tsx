import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applicantSchema, formatPhone, type DealerFile } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { StatusBadge } from './StatusBadge';
import { WaitingBadge } from './WaitingBadge';

const applicantFields = applicantSchema.keyof().options;

function NotedRow({
  note,
  ...row
}: {
  label: string;
  value: string;
  note?: string;
}) {
  return (
    <View>
      <Row {...row} />
      {note ? (
        <Text variant="caption" color="warning" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** What the dealer has told us, with whatever differs from the application that was rejected. */
export function DetailsCard({ file }: { file: DealerFile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, submittedAt } = file;
  const earlier = file.earlierApplication ?? file;
  const show = {
    name: String,
    phone: formatPhone,
    dealership: String,
    brandAffiliation: format.brand,
  };
  return (
    <Card
      title={t('review.details')}
      aside={
        status === 'pending' && submittedAt ? (
          <WaitingBadge since={submittedAt} />
        ) : (
          <StatusBadge status={status} />
        )
      }
    >
      {applicantFields.map(field => (
        <NotedRow
          key={field}
          label={t(`application.${field}`)}
          value={show[field](file[field])}
          note={
            earlier[field] === file[field]
              ? undefined
              : t('review.was', { value: show[field](earlier[field]) })
          }
        />
      ))}
      <NotedRow
        label={t('auth.email')}
        value={file.email}
        note={file.emailConfirmed ? undefined : t('review.unconfirmed')}
      />
      <Row label={t('review.joined')} value={format.date(file.createdAt)} />
    </Card>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'right' } });
