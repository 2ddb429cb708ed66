import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['info', 'warning', 'success', 'primary'];

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => [...word].slice(0, 1));
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

function selectTone(name: string): Tone {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[codeSum % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({
  name,
  size = 40,
  isFilled,
}: {
  name: string;
  size?: number;
  isFilled?: boolean;
}) {
  const { colors } = useTheme();
  const tone = selectTone(name);
  const backgroundColor = colors[isFilled ? 'primaryFill' : (`${tone}Tint` as const)];
  const fontSize = Math.max(12, Math.round(size * 0.35));
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        color={isFilled ? 'onFill' : tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

export function IconAvatar({
  icon,
  tone = 'primary',
  size = 40,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
