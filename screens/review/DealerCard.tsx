import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Dealer } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';

interface Props {
  dealer: Dealer;
  badge: ReactNode;
  /** The quiet last line. */
  note: string;
  onPress(): void;
}

export function DealerCard({ dealer, badge, note, onPress }: Props) {
  const format = useFormat();
  return (
    <Card title={dealer.name} aside={badge} onPress={onPress}>
      <View style={layout.tight}>
        <Text>{dealer.dealership}</Text>
        <Text variant="caption" color="muted">
          {`${format.brand(dealer.brandAffiliation)} · ${note}`}
        </Text>
      </View>
    </Card>
  );
}
