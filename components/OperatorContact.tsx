import { formatPhone, type Operator } from '@chulgo/domain';
import { layout } from '../styles';
import { Card } from './Card';
import { LinkRow } from './LinkRow';
import { useOtherApp } from './useOtherApp';

export function OperatorContact({
  title,
  operator: { supportEmail, supportPhone },
}: {
  title: string;
  operator: Operator;
}) {
  const open = useOtherApp();
  return (
    <Card title={title} style={layout.tight}>
      <LinkRow
        icon="mail-outline"
        label={supportEmail}
        onPress={() => open(apps => apps.mail(supportEmail))}
      />
      {supportPhone !== null && (
        <LinkRow
          icon="call-outline"
          label={formatPhone(supportPhone)}
          onPress={() => open(apps => apps.call(supportPhone))}
        />
      )}
    </Card>
  );
}
