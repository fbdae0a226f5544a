import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useThemeColors } from '../../styles/colors';
import { RemoteImage } from './RemoteImage';

const SHIELD_PATH = 'M20 2Q27 6 35 7V19Q35 31 20 38Q5 31 5 19V7Q13 6 20 2Z';
const HALF_SHIELD_PATH = 'M20 7Q25 10 31 11V19Q31 28 20 33Z';

export function TeamShield({
  url,
  size = 34,
}: {
  url: string | null;
  size?: number;
}): ReactElement {
  const { surfaceRaised, outline } = useThemeColors();
  return (
    <RemoteImage
      url={url}
      size={size}
      fallback={
        <Svg width={size} height={size} viewBox="0 0 40 40">
          <Path
            d={SHIELD_PATH}
            fill={surfaceRaised}
            stroke={outline}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path d={HALF_SHIELD_PATH} fill={outline} />
        </Svg>
      }
    />
  );
}
