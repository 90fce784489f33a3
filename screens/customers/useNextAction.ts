import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  isLive,
  kstDate,
  type AgendaItem,
  type DealSummary,
  type LiveStage,
} from '@chulgo/domain';
import { useServerClock } from '../../components/useServerClock';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { checklistWith, selectQueuedTicks } from '../../store/ticks';
import type { ColorName } from '../../theme';

function taskAt(
  stage: LiveStage,
  deal: DealSummary,
  today: string,
  t: TFunction,
): string {
  const count = deal.checklist.filter(item => !item.done).length;
  const hasDeliveryAhead = deal.deliveryDate && deal.deliveryDate >= today;
  switch (stage) {
    case 'consultation':
      return t(`customers.next.${deal.touchedAt ? 'consult' : 'firstContact'}`);
    case 'contract':
      return t(
        `customers.next.${deal.contractDate ? 'moveOn' : 'contractDate'}`,
      );
    case 'deliveryDate':
      return t(
        `customers.next.${hasDeliveryAhead ? 'moveOn' : 'deliveryDate'}`,
      );
    case 'checklist':
      return count > 0
        ? t('customers.next.services', { count })
        : t('customers.next.moveOn');
    case 'photos':
      return t('customers.next.photos');
  }
}

function wordingOf({ reason, date }: AgendaItem, today: string) {
  if (reason === 'newWin' || reason === 'quiet') {
    return reason;
  }
  if (date > today) {
    return 'deliveryTomorrow';
  }
  return `${reason}${date < today ? 'Late' : 'Today'}` as const;
}

/** A card's last line: what is due, what comes next, or how the deal ended. */
export function useNextAction(
  deal: DealSummary,
  due?: AgendaItem,
): { words: string; color: ColorName } {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useServerClock(kstDate);
  const checklist = checklistWith(useAppSelector(selectQueuedTicks), deal);
  const { stage, stageChangedAt } = deal;

  if (due) {
    return {
      words: t(`customers.why.${wordingOf(due, today)}`, {
        day: format.day(due.date),
      }),
      color: due.date < today ? 'warning' : 'primary',
    };
  }
  if (isLive(stage)) {
    return {
      words: taskAt(stage, { ...deal, checklist }, today, t),
      color: 'primary',
    };
  }
  return {
    words: `${t(`labels.stage.${stage}`)} · ${format.date(stageChangedAt)}`,
    color: stage === 'delivered' ? 'success' : 'muted',
  };
}
