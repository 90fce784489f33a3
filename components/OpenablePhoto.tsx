import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { layout } from '../styles';
import { PhotoViewer } from './PhotoViewer';
import { PrivatePhoto, type PrivatePhotoProps } from './PrivatePhoto';
import { Touchable } from './Touchable';

/** A private photo that opens full size when it is tapped. */
export function OpenablePhoto({ style, ...photo }: PrivatePhotoProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photos.open', { name: photo.label })}
        onPress={() => setOpen(true)}
        style={style}
      >
        <PrivatePhoto {...photo} style={layout.fill} />
      </Touchable>
      {open && (
        <PhotoViewer
          path={photo.path}
          label={photo.label}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
