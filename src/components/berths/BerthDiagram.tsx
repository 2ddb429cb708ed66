import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeContext';

/** A decorative plan of a boat between two pontoons. */
export function BerthDiagram() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.infoTint }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 140">
        <Path d="M0 0h34v10h216v12H34v96h216v12H34v10H0z" fill={colors.control} opacity={0.55} />
        <Rect
          x={42}
          y={30}
          width={276}
          height={80}
          rx={10}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
        <G stroke={colors.info} strokeWidth={1.5} strokeLinejoin="round">
          <Path d="M34 36l26 12M34 104l26-12M240 22l22 28M240 118l22-28" opacity={0.5} />
          <Path d="M58 46q90-9 160-3 56 6 84 27-28 21-84 27-70 6-160-3z" fill={colors.surface} />
          <Path
            d="M122 52h84q22 18 0 36h-84zM72 56h36v28H72zM240 64h12v12h-12z"
            fill={colors.primaryTint}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 360 / 140 } });
