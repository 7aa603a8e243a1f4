import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MiniPlayer } from '../components/audio/MiniPlayer';
import { Icon, type IconGlyph } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/layout';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconGlyph> = {
  Home: House,
  Readings: Users,
  Times: Clock,
  Library: LibraryBig,
  Profile: User,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dockShadow } = useTheme();
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  return (
    <View>
      <MiniPlayer />
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.cardBackground, boxShadow: dockShadow, paddingBottom },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name, route.params)}
            >
              <View style={[styles.iconPill, isSelected && { backgroundColor: colors.brand }]}>
                <Icon
                  glyph={TAB_ICONS[name]}
                  color={isSelected ? 'textOnBrand' : 'secondaryText'}
                />
              </View>
              <Text
                variant="label"
                color={isSelected ? 'brandText' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: 10,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs },
  iconPill: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    // Without this, Android drops the radius when the background colour is set later.
    overflow: 'hidden',
  },
});
