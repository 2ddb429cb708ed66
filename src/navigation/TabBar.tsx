import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../components/ui';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(spacing.sm, insets.bottom),
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIcon,
          tabBarBadge,
        } = descriptors[route.key]?.options ?? {};
        const isFocused = index === state.index;
        const badgeCount = Number(tabBarBadge ?? 0);

        function openTab() {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={badgeCount > 0 ? `${title}, ${badgeCount}` : title}
            aria-selected={isFocused}
            onPress={openTab}
            style={[styles.tab, isFocused && { backgroundColor: colors.primaryTint }]}
          >
            {tabBarIcon?.({ focused: isFocused, color: colors.text, size: 22 })}
            <Text
              variant={isFocused ? 'captionStrong' : 'caption'}
              color={isFocused ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              allowFontScaling={false}
              align="center"
              style={styles.label}
            >
              {title}
            </Text>
            {badgeCount > 0 && (
              <View style={[styles.badge, { backgroundColor: colors.errorFill }]}>
                <Text variant="captionStrong" color="onFill" allowFontScaling={false}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: -1,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tab: {
    flexGrow: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
  // Tabs have the same width, except one whose label needs more.
  label: { minWidth: 48 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '54%',
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
