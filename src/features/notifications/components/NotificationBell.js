import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components';
import { UnreadDot } from './UnreadDot';

export function NotificationBell({ unreadCount }) {
  const navigation = useNavigation();
  const hasUnread = unreadCount > 0;
  return (
    <IconButton
      icon="bell-outline"
      label={hasUnread ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      variant="outline"
      onPress={() => navigation.navigate('Notifications')}
    >
      {hasUnread && <UnreadDot style={styles.dot} />}
    </IconButton>
  );
}

const styles = StyleSheet.create({ dot: { top: 7, right: 8 } });
