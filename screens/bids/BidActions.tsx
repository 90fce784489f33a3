import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FeedRow } from '@chulgo/domain';
import { useWithdrawBidMutation } from '../../api/bids';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { toastFailure } from '../../components/failures';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { selectOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { useClosure } from './useClosure';

export function BidActions({ request }: { request: FeedRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const offline = useAppSelector(selectOffline);
  const closure = useClosure(request);
  const [withdrawBid, { isLoading }] = useWithdrawBidMutation();
  const canChange = request.myBidStatus === 'submitted' && !closure;

  async function withdraw() {
    const agreed = await confirm({
      title: t('bids.withdraw.question'),
      message: t('bids.withdraw.detail'),
      confirm: t('bids.withdraw.action'),
      destructive: true,
    });
    if (agreed) {
      await withdrawBid(request.id)
        .unwrap()
        .then(() => showToast(t('bids.withdraw.done')), toastFailure);
    }
  }

  return (
    <>
      {(closure || offline) && (
        <Text variant="caption" color="muted" style={layout.centeredText}>
          {t(closure ? `errors.failure.${closure}` : 'bids.offline')}
        </Text>
      )}
      <View style={layout.buttons}>
        {canChange && (
          <Button
            kind="secondary"
            title={t('bids.withdraw.action')}
            loading={isLoading}
            disabled={offline}
            onPress={withdraw}
            style={layout.buttonShare}
          />
        )}
        <Button
          title={t(canChange ? 'bids.detail.edit' : 'bids.detail.bid')}
          disabled={offline || closure !== null}
          onPress={() =>
            navigation.navigate('BidForm', { requestId: request.id })
          }
          style={layout.buttonShare}
        />
      </View>
    </>
  );
}
