import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone, type Deal } from '@chulgo/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { useContact } from './useContact';

const ways = [
  { kind: 'call', icon: 'call-outline' },
  { kind: 'text', icon: 'chatbubble-outline' },
] as const;

export function ContactCard({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const contact = useContact();
  if (!deal.customerPhone) {
    return <Banner tone="neutral" message={t('customers.contact.erased')} />;
  }
  return (
    <Card style={[layout.wrap, styles.card]}>
      <Text variant="title" selectable style={layout.grow}>
        {formatPhone(deal.customerPhone)}
      </Text>
      <View style={[layout.buttons, layout.grow, layout.shrink]}>
        {ways.map(({ kind, icon }) => (
          <Button
            key={kind}
            kind="secondary"
            compact
            icon={icon}
            title={t(`customers.contact.${kind}`)}
            onPress={() => contact(deal, kind)}
            style={layout.grow}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.md } });
