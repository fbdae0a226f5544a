import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useThemeColors } from '../../styles/colors';
import { type ClubKit, getClubKit } from './clubKits';

const OUTLINE_PATH = 'M14 4L8 6L1 15L6.5 19L10 15.5V37H30V15.5L33.5 19L39 15L32 6L26 4Q20 9 14 4Z';
const COLLAR_AND_CUFFS_PATH =
  'M14 4Q20 9 26 4L27.6 4.5Q20 12.5 12.4 4.5ZM1 15L6.5 19L7.8 17.7L2.1 13.6ZM39 15L33.5 19L32.2 17.7L37.9 13.6Z';
const PATTERN_PATHS: Record<ClubKit['pattern'], string> = {
  plain: '',
  hoops: 'M10 11H30V15.5H10ZM10 20H30V24.5H10ZM10 29H30V33.5H10Z',
  stripes: 'M12 6.5L15 8V37H12ZM18.5 9H21.5V37H18.5ZM25 8L28 6.5V37H25Z',
  band: 'M10 17H30V23.5H10Z',
  sash: 'M26 8L30 7V13L14 37H10V32Z',
};

interface ClubShirtProps {
  clubAbbreviation: string | undefined;
  size: number;
}

export function ClubShirt({ clubAbbreviation, size }: ClubShirtProps): ReactElement {
  const { outline } = useThemeColors();
  const { pattern, baseColor, trimColor } = getClubKit(clubAbbreviation);
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40">
      <Path d={OUTLINE_PATH} fill={baseColor} />
      <Path d={COLLAR_AND_CUFFS_PATH + PATTERN_PATHS[pattern]} fill={trimColor} />
      <Path d={OUTLINE_PATH} fill="none" stroke={outline} strokeLinejoin="round" />
    </Svg>
  );
}
