import type { Stage } from '@chulgo/domain';
import type { IconName } from '../../components/Icon';

export const stageIcons: Record<Stage, IconName> = {
  consultation: 'chatbubbles-outline',
  contract: 'document-text-outline',
  deliveryDate: 'calendar-outline',
  checklist: 'construct-outline',
  photos: 'camera-outline',
  delivered: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
};
