import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useDevice } from '../device';
import { selectOffline } from '../store/connection';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { discardUpload } from '../store/uploadQueue';
import { canRetry, type Upload } from '../store/uploads';
import { layout } from '../styles';
import { radius, spacing } from '../theme';
import { Button } from './Button';
import { useConfirm } from './confirm';
import { failureMessage } from './failures';
import { IconButton } from './IconButton';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

/** A photo on its way up: its progress, or why it failed and what can be done. */
export function UploadRow({
  upload,
  onRetry,
}: {
  upload: Upload;
  onRetry(): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const offline = useAppSelector(selectOffline);
  const { id, failure } = upload;

  async function discard() {
    const agreed =
      !canRetry(upload) ||
      (await confirm({
        title: t('photos.discardTitle'),
        message: t('photos.discardDetail'),
        confirm: t('common.discard'),
        destructive: true,
      }));
    if (agreed) {
      void dispatch(discardUpload(id));
    }
  }

  return (
    <View style={[styles.upload, failure && styles.failed]}>
      <View style={layout.control}>
        <LocalCopy name={id} />
        {failure ? (
          <>
            <View role="alert" aria-live="polite" style={layout.fill}>
              <Text variant="strong" color="error">
                {t('photos.uploadFailed')}
              </Text>
              <Text variant="caption">
                {failure.code === 'too_large'
                  ? t('photos.tooLarge')
                  : failureMessage(failure)}
              </Text>
            </View>
            <IconButton
              icon="trash-outline"
              color="muted"
              label={t('photos.discard')}
              onPress={discard}
            />
          </>
        ) : (
          <Progress percent={Math.round(upload.progress * 100)} />
        )}
      </View>
      {canRetry(upload) && (
        <Button
          compact
          icon="refresh-outline"
          title={t('common.retry')}
          disabled={offline}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

function LocalCopy({ name }: { name: string }) {
  const { files } = useDevice();
  const styles = useStyles();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    // A file that could not be kept has no copy, and shows as a blank tile.
    files.uriOf(name).then(setUri, () => setUri(undefined));
  }, [files, name]);
  return uri ? (
    <Image aria-hidden source={{ uri }} style={styles.copy} />
  ) : (
    <View style={styles.copy} />
  );
}

function Progress({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[layout.fill, layout.tight]}
    >
      <View style={layout.spread}>
        <Text>{t('photos.uploading')}</Text>
        <Text variant="figure">{`${percent}%`}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  upload: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  failed: { backgroundColor: colors.errorTint },
  copy: {
    width: 52,
    height: 52,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  bar: { height: 6, backgroundColor: colors.primary },
}));
