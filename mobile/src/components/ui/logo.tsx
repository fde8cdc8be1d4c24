import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { ColorPair } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

/** The ball in `background`, with its tick and seams in `foreground`. */
export function Logo({ size, background, foreground }: ColorPair & { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill="none" stroke={colors[foreground]} strokeLinecap="round" strokeLinejoin="round">
        <G transform="rotate(-38 50 50)">
          <Path
            d="M-4 50C-4 39 20 17 50 17S104 39 104 50S80 83 50 83S-4 61-4 50Z"
            fill={colors[background]}
            stroke="none"
          />
          <Path d="M13 37Q9 50 13 63M87 37Q91 50 87 63" strokeWidth={4} />
        </G>
        <Path d="M33 53l11 11 24-28" strokeWidth={9} />
      </G>
    </Svg>
  );
}
