import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, useTheme } from '../theme';

const PETAL_PATH = 'M0-3C-9-9-8-19 0-23C8-19 9-9 0-3Z';
const PETAL_ANGLES = [0, 72, 144, 216, 288];

export function LogoMark({ size, color = 'primary' }: { size: number; color?: ColorName }) {
  const fill = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-24 -24 48 48">
        {PETAL_ANGLES.map(angle => (
          <Path
            key={angle}
            d={PETAL_PATH}
            fill={fill}
            transform={`rotate(${angle}) rotate(14 0 -3)`}
          />
        ))}
      </Svg>
    </View>
  );
}
