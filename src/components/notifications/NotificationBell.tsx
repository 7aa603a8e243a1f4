import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotificationRecords } from '../../hooks/notifications/useNotificationRecords';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/layout';
import { IconButton } from '../IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasUnread = useNotificationRecords('newest').data?.some(({ isRead }) => !isRead);
  return (
    <View>
      <IconButton
        icon={Bell}
        label={t(hasUnread ? 'notifications.titleWithUnread' : 'notifications.title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && (
        <View
          style={[
            styles.mark,
            { backgroundColor: colors.brandText, borderColor: colors.background },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
