import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deleteAccountInputSchema } from '@chulgo/domain';
import { useDeleteAccountMutation } from '../api/account';
import { useAppSelector } from '../store/hooks';
import { selectHasUnsent } from '../store/signOut';
import { layout } from '../styles';
import { PasswordField } from './accountFields';
import { Banner } from './Banner';
import { Card } from './Card';
import { FormDialog } from './FormDialog';
import { LinkRow } from './LinkRow';
import { showToast } from './toast';
import { useSignOut } from './useSignOut';

/** Sign out and Delete account. */
export function LeaveAccountCard() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [deleting, setDeleting] = useState(false);
  return (
    <Card style={layout.menu}>
      <LinkRow
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        onPress={signOut}
      />
      <LinkRow
        danger
        icon="trash-outline"
        label={t('auth.delete.action')}
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </Card>
  );
}

function DeleteAccountDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [deleteAccount] = useDeleteAccountMutation();
  const hasUnsent = useAppSelector(selectHasUnsent);
  const form = useForm({
    resolver: zodResolver(deleteAccountInputSchema),
    defaultValues: { password: '' },
  });
  return (
    <FormDialog
      destructive
      form={form}
      title={t('auth.delete.title')}
      message={t('auth.delete.detail')}
      confirm={t('auth.delete.action')}
      wording={{ conflict: t('auth.delete.liveDeals') }}
      onSubmit={async input => {
        await deleteAccount(input).unwrap();
        showToast(t('auth.delete.done'));
      }}
      onClose={onClose}
    >
      {hasUnsent && (
        <Banner tone="warning" message={t('auth.signOut.unsent')} />
      )}
      <PasswordField control={form.control} name="password" />
    </FormDialog>
  );
}
