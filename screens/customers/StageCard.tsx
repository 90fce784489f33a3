import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { liveStages, type Deal, type LiveStage } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Checklist } from './Checklist';
import { ConsultNotesForm, type NotesHandle } from './ConsultNotesForm';
import { DateField } from './DateField';
import { DeliveryPhotos } from './DeliveryPhotos';
import { Stepper } from './Stepper';

interface Props {
  deal: Deal;
  stage: LiveStage;
  notesRef: Ref<NotesHandle>;
  children: ReactNode;
}

export function StageCard({ deal, stage, notesRef, children }: Props) {
  const { t } = useTranslation();
  const forms: Record<LiveStage, ReactNode> = {
    consultation: (
      <ConsultNotesForm key={deal.consultNotes} ref={notesRef} deal={deal} />
    ),
    contract: <DateField key={stage} deal={deal} field="contractDate" />,
    deliveryDate: (
      <DateField
        key={stage}
        deal={deal}
        field="deliveryDate"
        hint={t('customers.dates.deliveryHint')}
      />
    ),
    checklist: <Checklist deal={deal} />,
    photos: <DeliveryPhotos deal={deal} />,
  };
  const step = t('customers.step', {
    step: liveStages.indexOf(stage) + 1,
    total: liveStages.length,
  });
  return (
    <Card
      title={t(`labels.stage.${stage}`)}
      aside={<Badge tone="primary" label={step} />}
    >
      <Stepper stage={stage} />
      {forms[stage]}
      {children}
    </Card>
  );
}
