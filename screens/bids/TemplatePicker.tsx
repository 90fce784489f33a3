import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { BidTemplate } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { QueryState, type Query } from '../../components/QueryState';
import { TemplateSummary } from '../templates/TemplateSummary';

interface Props {
  templates?: BidTemplate[];
  query: Query;
  onPick(template: BidTemplate): void;
  onClose(): void;
}

export function TemplatePicker({ templates, query, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function manage() {
    onClose();
    navigation.navigate('Templates');
  }

  return (
    <Dialog
      title={t('bids.form.loadTemplate')}
      message={templates?.length === 0 ? t('templates.emptyDetail') : undefined}
      confirm={t('templates.manage')}
      cancel={t('common.close')}
      onConfirm={manage}
      onCancel={onClose}
    >
      {templates?.map(template => (
        <Card key={template.id} onPress={() => onPick(template)}>
          <TemplateSummary template={template} />
        </Card>
      )) ?? <QueryState query={query} cards={1} />}
    </Dialog>
  );
}
