import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive, type Deal } from '@chulgo/domain';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { selectQueuedContacts, timelineWith } from '../../store/contacts';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { ConsultNotesForm } from './ConsultNotesForm';
import { NewNoteForm } from './NewNoteForm';
import { stageIcons } from './stageIcons';
import { TimelineEvent } from './TimelineEvent';
import { TimelineRow } from './TimelineRow';
import { UnsentNote } from './UnsentNote';
import { noteKinds, useNoteDraft } from './useNoteDraft';

const entriesAtFirst = 6;
const entriesPerTap = 30;

export function Timeline({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(entriesAtFirst);
  const timeline = timelineWith(useAppSelector(selectQueuedContacts), deal);
  return (
    <Card title={t('customers.timeline.title')} style={layout.stack}>
      {isLive(deal.stage) ? (
        <NewNoteForm dealId={deal.id} />
      ) : (
        noteKinds.map(kind => (
          <UnsentNote key={kind} kind={kind} dealId={deal.id} />
        ))
      )}
      {timeline.slice(0, shown).map(entry => (
        <TimelineEvent key={entry.id} entry={entry} />
      ))}
      {timeline.length > shown && (
        <Button
          kind="quiet"
          title={t('customers.timeline.earlier')}
          onPress={() => setShown(shown + entriesPerTap)}
        />
      )}
      <ConsultNotes key={deal.stage} deal={deal} />
      <TimelineRow
        icon="trophy-outline"
        title={t('customers.timeline.won')}
        at={deal.createdAt}
      />
    </Card>
  );
}

function ConsultNotes({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const draft = useNoteDraft('consultation', deal.id);
  const [editing, setEditing] = useState(Boolean(draft.saved));
  // During the consultation, the stage's own card holds the form.
  const editable = isLive(deal.stage) && deal.stage !== 'consultation';

  if (editable && editing) {
    return (
      <ConsultNotesForm
        key={deal.consultNotes}
        deal={deal}
        onSaved={() => setEditing(false)}
      />
    );
  }
  if (!editable && deal.consultNotes === '') {
    return null;
  }
  return (
    <TimelineRow
      icon={stageIcons.consultation}
      title={t('customers.notes.consultation')}
      text={deal.consultNotes || t('customers.notes.none')}
      action={
        editable && (
          <IconButton
            icon="create-outline"
            label={t('customers.notes.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    />
  );
}
