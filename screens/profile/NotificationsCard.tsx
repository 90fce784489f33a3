import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Me, ProfileInput } from '@chulgo/domain';
import { useUpdateProfileMutation } from '../../api/account';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { toastFailure } from '../../components/failures';
import { SwitchRow } from '../../components/SwitchRow';
import { layout } from '../../styles';

export function NotificationsCard({ me }: { me: Me }) {
  const { t } = useTranslation();
  return (
    <Card title={t('profile.notifications')} style={layout.stack}>
      <Toggle
        name="newRequest"
        value={me.pushOptIn.newRequest}
        inputFor={newRequest => ({ pushOptIn: { newRequest } })}
      />
      <Toggle
        name="selection"
        value={me.pushOptIn.selection}
        inputFor={selection => ({ pushOptIn: { selection } })}
      />
      <Toggle
        name="mail"
        value={me.mailMatchingRequests}
        inputFor={mailMatchingRequests => ({ mailMatchingRequests })}
      />
      <Banner
        tone="neutral"
        icon="mail-outline"
        message={t(
          me.emailConfirmed ? 'profile.closedApp' : 'profile.closedAppNoMail',
        )}
      />
    </Card>
  );
}

interface ToggleProps {
  name: keyof Me['pushOptIn'] | 'mail';
  value: boolean;
  inputFor(value: boolean): ProfileInput;
}

/** Moves at once, and moves back with a message if the server does not take it. */
function Toggle({ name, value, inputFor }: ToggleProps) {
  const { t } = useTranslation();
  const [updateProfile] = useUpdateProfileMutation();
  const [sending, setSending] = useState<boolean>();

  async function save(next: boolean) {
    // Two calls at once could reach the server in either order.
    if (sending === undefined) {
      setSending(next);
      await updateProfile(inputFor(next)).unwrap().catch(toastFailure);
      setSending(undefined);
    }
  }

  return (
    <SwitchRow
      label={t(`profile.toggle.${name}.label`)}
      detail={t(`profile.toggle.${name}.detail`)}
      value={sending ?? value}
      onChange={save}
    />
  );
}
