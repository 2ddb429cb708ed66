import { IconAvatar } from './Avatar';
import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import type { Tone } from '../../theme/tokens';

/** A menu row with an icon, which opens a screen or a sheet. */
export function NavigationRow({
  icon,
  tone,
  ...props
}: ListRowProps & { icon: IconName; tone?: Tone }) {
  return (
    <ListRow leading={<IconAvatar icon={icon} tone={tone} size={36} />} hasChevron {...props} />
  );
}
