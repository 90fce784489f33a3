import { useTranslation } from 'react-i18next';
import { stages, type TimelineEntry } from '@chulgo/domain';
import type { IconName } from '../../components/Icon';
import { useFormat } from '../../i18n/useFormat';
import { stageIcons } from './stageIcons';
import { TimelineRow } from './TimelineRow';

const icons: Record<TimelineEntry['kind'], IconName> = {
  note: 'pencil-outline',
  call: 'call-outline',
  text: 'chatbubble-outline',
  stage: 'flag-outline',
  contractDate: stageIcons.contract,
  deliveryDate: stageIcons.deliveryDate,
  followUpDate: 'alarm-outline',
};

export function TimelineEvent({ entry }: { entry: TimelineEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, from, to, text, createdAt } = entry;

  function inWords(value: string) {
    const stage = stages.find(each => each === value);
    return stage ? t(`labels.stage.${stage}`) : format.day(value);
  }

  function title() {
    if (kind === 'note' || kind === 'call' || kind === 'text') {
      return t(`customers.timeline.${kind}`);
    }
    const change = [from, to]
      .flatMap(value => (value ? inWords(value) : []))
      .join(' → ');
    if (kind === 'stage') {
      return change;
    }
    const field = t(`customers.dates.${kind}`);
    return to
      ? `${field}: ${change}`
      : t('customers.timeline.cleared', { field });
  }

  return (
    <TimelineRow
      icon={icons[kind]}
      title={title()}
      text={text}
      at={createdAt}
    />
  );
}
