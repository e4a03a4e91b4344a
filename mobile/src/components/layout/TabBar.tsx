import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { House, type Icon, LayoutGrid, Mail, Search, Star } from '@/components/ui/icons';
import { useUnreadCount } from '@/lib/hooks/use-mailbox';
import { createStylesHook, radii, sizes, space, useTheme } from '@/theme';

const MAX_BADGE_COUNT = 99;

export const TABS = [
  { routeName: '(home)', labelKey: 'tabs.home', icon: House },
  { routeName: '(search)', labelKey: 'tabs.search', icon: Search },
  { routeName: 'favourites', labelKey: 'tabs.favourites', icon: Star },
  { routeName: 'mailbox', labelKey: 'tabs.mailbox', icon: Mail },
  { routeName: 'services', labelKey: 'tabs.services', icon: LayoutGrid },
] as const;

interface TabProps {
  label: string;
  icon: Icon;
  isActive: boolean;
  unreadCount: number;
  onPress: () => void;
}

function Tab({ label, icon: TabIcon, isActive, unreadCount, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colorName = isActive ? 'accent' : 'muted';
  const color = useTheme().colors[colorName];
  const accessibleName =
    unreadCount > 0 ? `${label}, ${t('mailbox.unread', { count: unreadCount })}` : label;
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isActive && styles.activePill]}>
        <TabIcon size={22} color={color} strokeWidth={isActive ? 2.3 : 1.8} />
      </View>
      <Text
        variant="micro"
        color={colorName}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="micro" color="onAccent" isCentred allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();

  function selectTab(routeName: string, isActive: boolean): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // The active tab's stack listens for this event and pops to its root.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isActive) navigation.navigate(routeName);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isActive = state.routes[state.index]?.name === routeName;
          return (
            <Tab
              key={routeName}
              label={t(labelKey)}
              icon={icon}
              isActive={isActive}
              unreadCount={routeName === 'mailbox' ? unreadCount : 0}
              onPress={() => selectTab(routeName, isActive)}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.column },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
  activePill: { backgroundColor: colors.tint },
  badge: {
    position: 'absolute',
    top: 5,
    left: '50%',
    marginLeft: 6,
    minWidth: 18,
    paddingVertical: 2,
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
