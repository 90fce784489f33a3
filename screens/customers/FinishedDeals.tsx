import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLive, stages } from '@chulgo/domain';
import { useDealCountsQuery } from '../../api/deals';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { SectionHeading } from './SectionHeading';
import { stageIcons } from './stageIcons';

export function FinishedDeals() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: counts } = useDealCountsQuery();
  const finished = stages.filter(stage => !isLive(stage) && counts?.[stage]);
  if (!counts || finished.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading title={t('customers.finished')} />
      <Card style={layout.menu}>
        {finished.map(stage => (
          <LinkRow
            key={stage}
            icon={stageIcons[stage]}
            label={t(`labels.stage.${stage}`)}
            value={format.number(counts[stage])}
            onPress={() => navigation.navigate('DealList', { stage })}
          />
        ))}
      </Card>
    </View>
  );
}
