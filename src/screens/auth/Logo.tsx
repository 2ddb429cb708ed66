import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_CORNER_RADIUS, LOGO_PATH, LOGO_SIZE } from '../../theme/logo';
import { useTheme } from '../../theme/ThemeContext';

export function Logo() {
  const { colors } = useTheme();
  return (
    <Svg width={88} height={88} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`} aria-hidden>
      <Rect
        width={LOGO_SIZE}
        height={LOGO_SIZE}
        rx={LOGO_CORNER_RADIUS}
        fill={colors.primaryFill}
      />
      <Path d={LOGO_PATH} fill={colors.onFill} />
    </Svg>
  );
}
