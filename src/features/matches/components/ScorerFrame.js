import { AppBar, Screen } from '../../../components';
import { SyncPill } from '../../../sync/components/SyncPill';
import { useKeepAwake } from '../useKeepAwake';
import { MatchOverPanel } from './MatchOverPanel';
import { ScorerMenuButton } from './ScorerMenuButton';
import { ScorerStatusBar } from './ScorerStatusBar';
import { TabbedBody } from './TabbedBody';

/**
 * The frame of every sport's scorer. `children` are the scoreboard. Only the scorer gets `keypad`
 * and `menuItems`; everyone else gets `viewerTabs` (see TabbedBody) after the scoreboard's tab.
 */
export function ScorerFrame({
  session,
  title = session.group.name,
  subtitle,
  menuItems = [],
  viewerTabs = [],
  keypad,
  isScrollable,
  children,
}) {
  const { canCorrect, canScore, outcome } = session;
  const liveTab = { label: 'Live', content: children, isScrollable };
  useKeepAwake(!outcome);

  return (
    <Screen
      banner={null}
      header={
        <AppBar title={title} subtitle={subtitle} isCompact>
          <SyncPill isViewOnly={!canCorrect} />
          <ScorerMenuButton session={session} sportItems={menuItems} />
        </AppBar>
      }
    >
      <TabbedBody tabs={canCorrect ? [liveTab] : [liveTab, ...viewerTabs]} />
      {canScore && keypad}
      {!canScore && !outcome && <ScorerStatusBar session={session} />}
      {outcome && <MatchOverPanel session={session} />}
    </Screen>
  );
}
