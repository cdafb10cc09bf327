import { formatCount, formatRupees, isShareOpen } from '@toli/domain';
import moment from 'moment';
import { StyleSheet } from 'react-native';
import { Avatar, Button, ListRow, MenuSheet, Text, useSheet } from '../../../components';
import { tones } from '../../../theme';
import { formatDate, formatTime } from '../../../utils/dates';
import { getDueState } from '../dueLists';
import { formatDuesAmount, STATE_APPEARANCES } from '../dueText';
import { useDueActions } from '../useDueActions';
import { DueBadge } from './DueBadge';

function formatClaimDetail(due, transferPaise) {
  if (transferPaise > due.claimedPaise) return `part of ${formatRupees(transferPaise)}`;
  const { createdAt } = due.payments.at(-1);
  return moment().isSame(createdAt, 'day') ? formatTime(createdAt) : formatDate(createdAt);
}

function formatDetail(due, transferPaise) {
  if (due.payer.id === due.collector.id) return 'own share as collector';
  if (due.status === 'claimed') return formatClaimDetail(due, transferPaise);
  if (due.differencePaise > 0) return `${formatRupees(due.differencePaise)} short`;
  if (due.differencePaise < 0) return `${formatRupees(-due.differencePaise)} extra`;
  if (due.status === 'owed' && due.paidPaise > 0) return `${formatRupees(due.paidPaise)} paid`;
  if (due.status === 'owed' && due.waivedPaise > 0) {
    return `${formatRupees(due.waivedPaise)} waived`;
  }
  if (due.status === 'owed' && due.reminderCount > 0) {
    return formatCount(due.reminderCount, 'reminder');
  }
  return due.payer.isGuest && due.balancePaise >= 0 ? 'guest' : null;
}

/** One share of a game. `transferPaise` is the total of the transfer that its claim belongs to. */
export function ShareRow({ due, transferPaise }) {
  const { openSheet } = useSheet();
  const actions = useDueActions([due]);
  const { payer } = due;
  const { label, tone } = STATE_APPEARANCES[getDueState(due)];
  const [nextAction] = actions;
  const hasButton = due.isManaged ? isShareOpen(due) : payer.isCurrentUser && due.status === 'owed';
  const detail = hasButton && due.isPending ? 'pending' : formatDetail(due, transferPaise);
  const summary = [formatDuesAmount([due]), detail].filter(Boolean).join(', ');

  function openMenu() {
    openSheet(
      <MenuSheet
        leading={<Avatar player={payer} size={44} />}
        title={payer.name}
        caption={`${label} · ${summary}`}
        items={actions}
      />,
    );
  }

  const stateText = (
    <Text key="state" color={tones[tone].content} weight={600}>
      {label}
    </Text>
  );
  const isDecision = due.status === 'claimed' || payer.isCurrentUser;
  return (
    <ListRow
      leading={<Avatar player={payer} />}
      title={payer.isCurrentUser ? 'You' : payer.name}
      caption={hasButton || due.isPending ? [stateText, ` · ${summary}`] : summary}
      minHeight={64}
      trailing={!hasButton && <DueBadge due={due} />}
      control={
        hasButton && (
          <Button
            label={nextAction.title}
            aria-label={`${nextAction.title}, ${payer.name}`}
            variant={isDecision ? 'inverse' : 'secondary'}
            isSmall
            style={styles.button}
            onPress={nextAction.onPress}
          />
        )
      }
      onPress={actions.length > 0 ? openMenu : undefined}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 100 } });
