import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { BibColor } from '@/api/schema';
import { BIB_COLORS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const BODY_PATH =
  'M11 3.5 1.5 7l2 7.5 4-.5-.5 14.5h18L24.5 14l4 .5 2-7.5L21 3.5a5.2 5.2 0 0 1-10 0Z';
const COLLAR_PATH = 'M9.2 4.7a7.2 7.2 0 0 0 13.6 0';

export function Shirt({ color, size = 28 }: { color: BibColor; size?: number }): ReactNode {
  const colors = useColors();
  const isOutlined = color === 'black' || color === 'white';
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path
        d={BODY_PATH}
        fill={BIB_COLORS[color]}
        stroke={isOutlined ? colors.controlBorder : BIB_COLORS[color]}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path
        d={COLLAR_PATH}
        fill="none"
        stroke={isOutlined ? colors.controlBorder : colors.surface}
      />
    </Svg>
  );
}
