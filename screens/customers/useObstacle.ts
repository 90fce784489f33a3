import { useTranslation } from 'react-i18next';
import {
  kstDate,
  serviceTypes,
  steps,
  type Deal,
  type LiveStage,
} from '@chulgo/domain';
import { useServerClock } from '../../components/useServerClock';
import { useAppSelector } from '../../store/hooks';
import { checklistWith, selectQueuedTicks } from '../../store/ticks';
import { useDealUploads } from './useDealUploads';

const fields = ['contractDate', 'deliveryDate', 'photos'] as const;

/** What keeps a deal from its next stage, in words. */
export function useObstacle(deal: Deal, stage: LiveStage): string | null {
  const { t } = useTranslation();
  const today = useServerClock(kstDate);
  const checklist = checklistWith(useAppSelector(selectQueuedTicks), deal);
  const { anyFailed } = useDealUploads(deal.id);

  // A delivered deal takes no more photos, so this one would be lost.
  if (stage === 'photos' && anyFailed) {
    return t('customers.blocked.upload');
  }
  const missing = steps[stage].missing({ ...deal, checklist }, today);
  const field = fields.find(each => missing.includes(each));
  if (field) {
    return t(`customers.blocked.${field}`);
  }
  const names = serviceTypes
    .filter(type => missing.includes(type))
    .map(type => t(`labels.service.${type}`))
    .join(', ');
  return names ? t('customers.blocked.services', { names }) : null;
}
