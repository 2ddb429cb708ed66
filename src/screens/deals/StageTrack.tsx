import { StyleSheet, View } from 'react-native';
import { Inline } from '../../components/ui';
import type { Board, Column } from '../../domain/board';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { TERMINAL_STYLES } from './terminalStyles';

/** One segment for each stage up to the won one, filled as far as the deal has come. */
export function StageTrack({ board, currentColumn }: { board: Board; currentColumn: Column }) {
  const { colors } = useTheme();
  const fillColor = colors[TERMINAL_STYLES[currentColumn.terminal].tone];
  return (
    <Inline gap="xs" aria-hidden>
      {board.columns
        .filter(column => column.terminal !== 'lost')
        .map(column => (
          <View
            key={column.id}
            style={[
              styles.segment,
              { backgroundColor: column.order <= currentColumn.order ? fillColor : colors.border },
            ]}
          />
        ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radius.pill } });
