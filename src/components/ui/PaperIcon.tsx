import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IconName } from './Icon';

const ICONS_BY_MATERIAL_NAME: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
  'menu-down': 'chevron-down',
};

/** Draws the Material icons that the calendar requests with Ionicons, the app's only icon font. */
export function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }) {
  return (
    <Ionicons
      name={ICONS_BY_MATERIAL_NAME[name] ?? 'ellipse-outline'}
      size={size * 0.8}
      color={color}
      aria-hidden
    />
  );
}
