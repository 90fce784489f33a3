import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Segmented } from '../../../components/Segmented';
import { touchTarget } from '../../../theme';

/** Short choices inside a text field, each a thumb wide. */
export function FieldChoices<Value>(
  props: ComponentProps<typeof Segmented<Value>>,
) {
  const size = { width: props.options.length * (touchTarget + 1) };
  return (
    <View style={size}>
      <Segmented {...props} />
    </View>
  );
}
