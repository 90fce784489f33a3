import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { DealerFile } from '@chulgo/domain';
import { useDecideMutation, type Decision } from '../../api/review';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/confirm';
import { toastFailure } from '../../components/failures';
import { ReasonDialog } from '../../components/ReasonDialog';
import { showToast } from '../../components/toast';
import { selectOffline } from '../../store/connection';
import { useAppSelector } from '../../store/hooks';

const usualRejections = [
  'blurry',
  'notAnId',
  'expired',
  'duplicate',
  'name',
  'dealership',
] as const;

interface Props
  extends Pick<ComponentProps<typeof Button>, 'kind' | 'style' | 'disabled'> {
  decision: Decision;
  file: DealerFile;
  /** Said in the question, ahead of what the decision does. */
  warnings?: string[];
  onDone?(): void;
}

/** Asks first. A decision that goes against the dealer also takes a reason. */
export function DecisionButton({
  decision,
  file,
  warnings = [],
  onDone,
  disabled,
  ...button
}: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const offline = useAppSelector(selectOffline);
  const [decide, { isLoading }] = useDecideMutation();
  // The file as it was read. A newer one can arrive behind the dialog.
  const [asked, setAsked] = useState<DealerFile>();

  const question = {
    title: t(`review.${decision}.title`, {
      name: file.name,
      count: file.dealCounts.live,
    }),
    message: [...warnings, t(`review.${decision}.message`)].join('\n\n'),
    confirm: t(`review.${decision}.action`),
    cancel:
      decision === 'cancelDeals' ? t('review.cancelDeals.keep') : undefined,
  };

  async function send({ id, revision }: DealerFile, reason?: string) {
    await decide({ decision, dealerId: id, revision, reason }).unwrap();
    showToast(t(`review.${decision}.done`));
    onDone?.();
  }

  async function ask() {
    if (decision !== 'approve' && decision !== 'reinstate') {
      setAsked(file);
    } else if (await confirm(question)) {
      await send(file).catch(toastFailure);
    }
  }

  return (
    <>
      <Button
        {...button}
        title={question.confirm}
        disabled={disabled || offline}
        loading={isLoading && !asked}
        onPress={ask}
      />
      {asked && (
        <ReasonDialog
          {...question}
          draftKey={`${decision}/${asked.id}`}
          destructive
          suggestions={
            decision === 'reject'
              ? usualRejections.map(key => t(`review.usualReasons.${key}`))
              : undefined
          }
          onSubmit={reason => send(asked, reason)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
