import { useTranslation } from 'react-i18next';
import { useOperatorQuery } from '../../api/account';
import { Card } from '../../components/Card';
import { OperatorContact } from '../../components/OperatorContact';
import { QueryState } from '../../components/QueryState';
import { RowText } from '../../components/RowText';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { View } from 'react-native';
import { layout } from '../../styles';

const sections = ['what', 'why', 'who', 'choices'] as const;
const periods = [
  'idCard',
  'abandonedApplication',
  'customerData',
  'unattachedUpload',
  'suspensionMark',
] as const;

export function PrivacyNotice() {
  const { t } = useTranslation();
  const query = useOperatorQuery();
  const operator = query.data;
  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.subtitle')}>
      {sections.map(section => (
        <Card key={section} title={t(`privacy.${section}.title`)}>
          <Text>{t(`privacy.${section}.text`)}</Text>
        </Card>
      ))}
      {operator ? (
        <>
          <Card title={t('privacy.howLong')}>
            {periods.map(period => (
              <View key={period} style={layout.row}>
                <RowText
                  label={t(`privacy.${period}.what`)}
                  detail={t(`privacy.${period}.until`, {
                    days: t('format.days', {
                      value: operator.retentionDays[period],
                    }),
                  })}
                />
              </View>
            ))}
            <Text>{t('privacy.theRest')}</Text>
          </Card>
          <OperatorContact title={t('privacy.contact')} operator={operator} />
        </>
      ) : (
        <QueryState query={query} cards={2} />
      )}
    </Screen>
  );
}
