import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect, Svg } from 'react-native-svg';

import { useThemeColors } from '../../styles/colors';
import type { TextVariant } from '../../styles/typography';
import { LOGO_SHAPES, LOGO_TILE_RADIUS, LOGO_TILE_SIZE } from './logoGeometry';
import { Text } from './Text';

const WORDMARK_STYLE = { letterSpacing: -0.5 };

export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onAccent } = useThemeColors();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_TILE_SIZE} ${LOGO_TILE_SIZE}`}>
      <Rect width={LOGO_TILE_SIZE} height={LOGO_TILE_SIZE} rx={LOGO_TILE_RADIUS} fill={accent} />
      {LOGO_SHAPES.map(({ path, strokeWidth, isFilled }) => (
        <Path
          key={path}
          d={path}
          fill={isFilled ? onAccent : 'none'}
          stroke={onAccent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

export function Wordmark({ variant = 'heading' }: { variant?: TextVariant }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text isFitted variant={variant} weight="black" style={WORDMARK_STYLE}>
      {t('common.appName')}
    </Text>
  );
}
