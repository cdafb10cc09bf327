import { formatInningsScore, getCurrentInnings, isOverComplete, listCreaseIds } from '@toli/domain';
import { Text } from '../../../../components';
import { getEntryEditor } from '../../entryEditor';
import { BowlerList } from './BowlerList';
import { OverChips } from './OverChips';
import { PromptPanel } from './PromptPanel';

export function NextBowlerPanel({ session }) {
  const { state, roster, recordEvents } = session;
  const innings = getCurrentInnings(state);
  const { currentOver } = innings;
  const striker = roster.getPlayer(listCreaseIds(innings)[0]);

  return (
    <PromptPanel
      session={session}
      title={`${isOverComplete(currentOver) ? 'End' : 'Rest'} of over ${currentOver.index + 1}`}
      caption={`${formatInningsScore(innings)} · ${striker.shortName} on strike`}
    >
      <OverChips over={currentOver} onEdit={getEntryEditor(session)} />
      <Text role="heading" variant="heading">
        Who bowls next?
      </Text>
      <BowlerList
        state={state}
        getPlayer={roster.getPlayer}
        onSelect={(bowlerId) => recordEvents([{ type: 'bowler_changed', payload: { bowlerId } }])}
      />
    </PromptPanel>
  );
}
