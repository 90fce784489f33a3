import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  bidInputSchema,
  bidTermsOf,
  type BidInput,
  type RequestDetail,
} from '@chulgo/domain';
import { useSendBidMutation } from '../../api/bids';
import { failureIn } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useSubmit } from '../../components/useSubmit';
import { selectOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { useBidFields } from './bidValues';
import { doubtsAbout, type Doubt } from './doubts';
import { DoubtsDialog } from './DoubtsDialog';
import type { Closure } from './useClosure';

interface Props {
  request: RequestDetail;
  closure: Closure | null;
  title: string;
  onSent(): void;
  /** The server's clock is the judge, whatever the countdown says. */
  onLate(): void;
}

const keyOf = (doubt: Doubt) => JSON.stringify(doubt);
const sentFields = bidInputSchema.strip();

/** The form's main action. It asks about each doubtful figure once, however often the bid is sent. */
export function SendBid({ request, closure, title, onSent, onLate }: Props) {
  const { t } = useTranslation();
  const form = useBidFields();
  const offline = useAppSelector(selectOffline);
  const [sendBid] = useSendBidMutation();
  const [doubts, setDoubts] = useState<Doubt[]>([]);
  const [settled] = useState(
    () =>
      new Set(
        request.myBid?.status === 'submitted'
          ? doubtsAbout(request.myBid, request).map(keyOf)
          : [],
      ),
  );

  async function send(bid: BidInput) {
    const call = sendBid({ requestId: request.id, bid });
    if (failureIn(await call)?.code === 'deadline_passed') {
      onLate();
    }
    await call.unwrap();
    onSent();
  }

  const submit = useSubmit(
    form,
    async checked => {
      Keyboard.dismiss();
      const bid = sentFields.parse(checked);
      const unsettled = doubtsAbout(
        bidTermsOf(bid, request),
        request,
        checked,
      ).filter(doubt => !settled.has(keyOf(doubt)));
      setDoubts(unsettled);
      if (unsettled.length === 0) {
        await send(bid);
      }
    },
    { offline: t('bids.form.noAnswer') },
  );

  function sendAnyway() {
    doubts.forEach(doubt => settled.add(keyOf(doubt)));
    void submit();
  }

  return closure ? (
    <>
      <Banner
        tone="warning"
        icon="lock-closed-outline"
        title={t(`errors.failure.${closure}`)}
      />
      <Button disabled title={title} onPress={submit} />
    </>
  ) : (
    <>
      {offline && (
        <Text variant="caption" color="muted" style={layout.centeredText}>
          {t('bids.offline')}
        </Text>
      )}
      <SubmitButton
        control={form.control}
        title={title}
        disabled={offline}
        onPress={submit}
      />
      {doubts.length > 0 && (
        <DoubtsDialog
          doubts={doubts}
          request={request}
          onSend={sendAnyway}
          onClose={() => setDoubts([])}
        />
      )}
    </>
  );
}
