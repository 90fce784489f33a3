import { useTheme } from '@rneui/themed';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

/** A new car with its ribbon, on the day that the app is named for. */
export function DeliveryDrawing() {
  const { primary, primaryTint, background, outline, warning } =
    useTheme().theme.colors;
  const height = useWindowDimensions().height / 6;
  return (
    <View aria-hidden style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 170"
        strokeLinecap="round"
      >
        <Path d="M78 156A108 108 0 1 1 282 156z" fill={primaryTint} />
        <Path
          d="M4 156h10M26 156h308M346 156h10"
          stroke={outline}
          strokeWidth={2}
        />
        <Path
          d="M44 128l-2-22q0-10 10-12l26-4q30-26 62-28h44q22 1 58 28l52 7q24 4 26 18v13q0 8-10 8H54q-9 0-10-8z"
          fill={primary}
        />
        <Path
          d="M100 91q20-19 44-21h16v21zM167 70h17q18 1 42 21h-59zM296 104q13 3 16 9h-18zM43 102h14l-2 7H44z"
          fill={background}
        />
        <Path
          d="M112 102h12M174 102h12"
          stroke={background}
          strokeWidth={2.5}
        />
        {[98, 262].map(x => (
          <G key={x}>
            <Circle
              cx={x}
              cy={132}
              r={23.5}
              fill={primary}
              stroke={primaryTint}
              strokeWidth={3}
            />
            <Circle
              cx={x}
              cy={132}
              r={8}
              fill={primary}
              stroke={background}
              strokeWidth={8}
            />
          </G>
        ))}
        <Path
          d="M163 50L141 35q-6-3-7 4-2 10 0 19 1 6 7 4zM163 50l22-15q6-3 7 4 2 10 0 19-1 6-7 4zM159 54h8v82h-8z"
          fill={warning}
        />
        <Circle
          cx={163}
          cy={50}
          r={7}
          fill={warning}
          stroke={primaryTint}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
