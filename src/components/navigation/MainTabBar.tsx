import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '@/components/ui';
import { createThemedStyles, radius, shadows, sizes, spacing } from '@/design';

type TabIconName = 'home' | 'calendar' | 'book' | 'leaf' | 'people' | 'clipboard';

const TAB_ICONS: Record<string, TabIconName> = {
  index: 'home',
  booking: 'calendar',
  diary: 'book',
  meadow: 'leaf',
  community: 'people',
  staff: 'clipboard',
};

export function MainTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const isFocused = state.index === index;
          const { title: label = route.name, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const badgeCount = Number(tabBarBadge ?? 0);
          const icon = TAB_ICONS[route.name] ?? 'home';
          const color = isFocused ? 'primary' : 'textSecondary';
          const selectTab = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
              aria-selected={isFocused}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon
                name={isFocused ? icon : `${icon}-outline`}
                size={sizes.iconLarge}
                color={color}
              />
              <Text
                variant={isFocused ? 'microStrong' : 'micro'}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
              <View style={styles.badge}>
                <CountBadge count={badgeCount} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  badge: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
