import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { IconTile } from '../../../components';
import { sportIcons } from '../../../theme';
import { markOneRead } from '../markRead';
import { getNotificationType } from '../notificationTypes';
import { LEADING_SIZE, NotificationRow } from './NotificationRow';
import { ConfirmRow, PayRow } from './PaymentRows';
import { ReplyRow } from './ReplyRow';

const ROWS_BY_ACTION = { reply: ReplyRow, pay: PayRow, confirm: ConfirmRow };

/** Renders the row for a notification's type. Opening it or using its action marks it read. */
export function InboxRow({ notification, timeText, isRepeated }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { action, getCaption, getRoute, icon, tone } = getNotificationType(notification);
  const RowComponent = ROWS_BY_ACTION[action] ?? NotificationRow;

  function markRead() {
    if (!notification.isRead) dispatch(markOneRead(notification.id));
  }

  function handlePress() {
    markRead();
    navigation.navigate(...getRoute(notification));
  }

  return (
    <RowComponent
      notification={notification}
      leading={
        <IconTile icon={icon ?? sportIcons[notification.sport]} tone={tone} size={LEADING_SIZE} />
      }
      caption={getCaption?.(notification) ?? notification.groupName}
      timeText={timeText}
      isRepeated={isRepeated}
      onAction={markRead}
      onPress={handlePress}
    />
  );
}
