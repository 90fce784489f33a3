import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../device';
import type { PhotoSource } from '../device/photos';
import { selectOffline } from '../store/connection';
import { useAppSelector } from '../store/hooks';
import { layout } from '../styles';
import { Banner } from './Banner';
import { Button } from './Button';
import { Field } from './Field';
import { useOtherApp } from './useOtherApp';

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

type Problem = `denied.${PhotoSource}` | 'unavailable' | 'failed';

interface Props {
  /** How many photos may be picked. */
  limit?: number;
  disabled?: boolean;
  onPicked(uris: string[]): void;
}

/** Offers the camera and the library, and explains why one gave no photo. */
export function PhotoButtons({ limit = 1, disabled, onPicked }: Props) {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const open = useOtherApp();
  const offline = useAppSelector(selectOffline);
  const [problem, setProblem] = useState<Problem>();

  async function pick(source: PhotoSource) {
    setProblem(undefined);
    const result = await photos.pick(source, limit);
    if (result.outcome === 'picked') {
      onPicked(result.uris);
    } else if (result.outcome !== 'cancelled') {
      setProblem(
        result.outcome === 'denied' ? `denied.${source}` : result.outcome,
      );
    }
  }

  const settings = {
    title: t('common.openSettings'),
    onPress: () => open(apps => apps.openSettings()),
  };
  return (
    <>
      {problem && (
        <Banner
          tone="warning"
          message={t(`photos.${problem}`)}
          action={problem.startsWith('denied') ? settings : undefined}
        />
      )}
      <Field hint={offline ? t('photos.offline') : undefined}>
        <View style={layout.buttons}>
          {sources.map(({ source, icon }) => (
            <Button
              key={source}
              compact
              kind="secondary"
              icon={icon}
              title={t(`photos.${source}`)}
              disabled={disabled || offline}
              onPress={() => pick(source)}
              style={layout.buttonShare}
            />
          ))}
        </View>
      </Field>
    </>
  );
}
