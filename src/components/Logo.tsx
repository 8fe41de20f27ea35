import { type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '../theme/theme';

export function Logo({ height }: { height: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={height * 1.6} height={height} viewBox="0 0 160 100">
      <Circle cx={50} cy={50} r={50} fill={colors.brandSky} />
      <Circle cx={110} cy={50} r={50} fill={colors.overlap} />
      <Path d="M80 10a50 50 0 0 1 0 80a50 50 0 0 1 0-80z" fill={colors.onSolid} />
    </Svg>
  );
}
