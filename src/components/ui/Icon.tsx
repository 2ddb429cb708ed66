import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
