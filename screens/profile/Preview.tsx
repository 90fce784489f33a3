import { StyleSheet, View } from 'react-native';
import type { PublicProfile } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';
import { Portrait } from './Portrait';

/** Typed as a partner's copy, so it can show nothing that a customer would not get. */
export function Preview({ profile }: { profile: PublicProfile }) {
  const format = useFormat();
  const { photoUrl, name, dealership, specialtyBrands, intro } = profile;
  return (
    <View testID="preview" style={layout.stack}>
      <View style={layout.control}>
        <Portrait path={photoUrl} />
        <View style={layout.fill}>
          <Text variant="title" color="primary">
            {name}
          </Text>
          <Text color="muted">{dealership}</Text>
        </View>
      </View>
      {specialtyBrands.length > 0 && (
        <View style={[layout.wrap, styles.brands]}>
          {specialtyBrands.map(brand => (
            <Badge key={brand} label={format.brand(brand)} />
          ))}
        </View>
      )}
      {intro ? <Text>{intro}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ brands: { rowGap: spacing.sm } });
