import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { logoColors } from '@/theme/tokens';

export function Logo({ size = 82 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={26} fill={logoColors.ground} />
      <Path d="M48 73c-8-6-18-8-29-7V42c11-1 21 1 29 8z" fill={logoColors.leftPage} />
      <Path d="M48 73c8-6 18-8 29-7V42c-11-1-21 1-29 8z" fill={logoColors.rightPage} />
      <Circle cx={48} cy={30} r={9.5} fill={logoColors.head} />
    </Svg>
  );
}
