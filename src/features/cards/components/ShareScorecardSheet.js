import { MenuSheet } from '../../../components';
import { usePostMatch } from '../usePostMatch';

export function ShareScorecardSheet({ session, onSendMessage }) {
  const postMatch = usePostMatch(session);
  const items = [
    {
      icon: 'account-group-outline',
      title: 'Post to group',
      caption: `Everyone in ${session.group.name} sees it in Toli`,
      onPress: () => postMatch(null),
    },
    {
      icon: 'whatsapp',
      title: 'Send as a message',
      caption: 'On WhatsApp or any other app',
      onPress: onSendMessage,
    },
  ];
  return <MenuSheet title="Share scorecard" caption={session.match.resultText} items={items} />;
}
