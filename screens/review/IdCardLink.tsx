import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { PhotoViewer } from '../../components/PhotoViewer';
import { layout } from '../../styles';

/** Every read of an ID is audited, so outside a review it is fetched only when asked for. */
export function IdCardLink({ path }: { path: string }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Card style={layout.menu}>
      <LinkRow
        icon="id-card-outline"
        label={t('review.idCard.show')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PhotoViewer
          path={path}
          label={t('application.idCard')}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}
