import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits, type Deal } from '@chulgo/domain';
import { useRemovePhotoMutation } from '../../api/deals';
import { useConfirm } from '../../components/confirm';
import { toastFailure } from '../../components/failures';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { OpenablePhoto } from '../../components/OpenablePhoto';
import { PhotoUploader } from '../../components/PhotoUploader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles';
import { radius, spacing, touchTarget } from '../../theme';
import { useDealUploads } from './useDealUploads';

export function DeliveryPhotos({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const [removePhoto] = useRemovePhotoMutation();
  const { anyFailed } = useDealUploads(deal.id);
  const { id: dealId, photoPaths } = deal;
  const editable = deal.stage === 'photos';

  async function remove(path: string) {
    const confirmed = await confirm({
      title: t('customers.photos.removeTitle'),
      confirm: t('customers.photos.remove'),
      destructive: true,
    });
    if (confirmed) {
      await removePhoto({ dealId, path }).unwrap().catch(toastFailure);
    }
  }

  function tile(path: string, index: number) {
    const name = t('customers.photos.name', { number: index + 1 });
    return (
      <View key={path} style={styles.tile}>
        <OpenablePhoto
          path={path}
          label={name}
          size="thumb"
          style={layout.fill}
        />
        {editable && (
          <Touchable
            aria-label={t('common.removeItem', { name })}
            onPress={() => remove(path)}
            style={styles.remove}
          >
            <View style={styles.cross}>
              <Icon name="close-outline" size={18} color="text" />
            </View>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <>
      {editable && (
        <Text variant="caption" color="muted">
          {t('customers.photos.hint')}
        </Text>
      )}
      {photoPaths.length > 0 && (
        <View style={styles.tiles}>{photoPaths.map(tile)}</View>
      )}
      {/* An upload that failed before the deal ended can still be discarded. */}
      {(editable || anyFailed) && (
        <PhotoUploader
          target={{ kind: 'delivery', dealId }}
          room={editable ? limits.dealPhotos - photoPaths.length : 0}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  tile: { width: '31%', aspectRatio: 1 },
  remove: {
    position: 'absolute',
    right: 0,
    width: touchTarget,
    height: touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  cross: {
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
