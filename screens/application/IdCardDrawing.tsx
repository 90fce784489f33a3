import { useTheme } from '@rneui/themed';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** An ID card in a viewfinder: how the photo should be framed. */
export function IdCardDrawing() {
  const { primary, primaryTint, surface, divider } = useTheme().theme.colors;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      fill="none"
      strokeLinecap="round"
    >
      <Path
        d="M48 50V36a10 10 0 0 1 10-10h14M248 26h14a10 10 0 0 1 10 10v14M272 150v14a10 10 0 0 1-10 10h-14M72 174H58a10 10 0 0 1-10-10v-14"
        stroke={primary}
        strokeWidth={3}
      />
      <Rect x={64} y={42} width={192} height={116} rx={8} fill={surface} />
      <Rect x={80} y={64} width={58} height={72} rx={4} fill={primaryTint} />
      <Circle cx={109} cy={93} r={13} fill={primary} />
      <Path d="M86 136c0-16 10-25 23-25s23 9 23 25z" fill={primary} />
      <Path d="M158 76h50" stroke={primary} strokeWidth={9} />
      <Path
        d="M157 98h80M157 113h64M157 128h72"
        stroke={divider}
        strokeWidth={6}
      />
    </Svg>
  );
}
