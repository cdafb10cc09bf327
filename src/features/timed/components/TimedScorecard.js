import { formatPeriodRules, getScoreProgress } from '@toli/domain';
import { LinkButton, SectionHeader } from '../../../components';
import { FinalScoreCard } from '../../matches/components/FinalScoreCard';
import { PlayerTables } from '../../matches/components/PlayerTables';
import { ScorecardFrame } from '../../matches/components/ScorecardFrame';
import { PeriodTable } from './PeriodTable';
import { ScoreCharts } from './ScoreCharts';
import { Scoreline } from './Scoreline';
import { Timeline } from './Timeline';
import { TotalsSheet } from './TotalsSheet';

const MIN_CHART_STEP_COUNT = 2;

/**
 * The scorecard of a sport with a match clock. `children` follow the score. The timeline is on the
 * first tab unless `timelineTabLabel` gives it its own. `correctionItems` are menu items, and the
 * first is also offered above the timeline.
 */
export function TimedScorecard({
  session,
  sheetsByType,
  playerColumns,
  comparisonRows,
  correctionItems,
  timelineTabLabel,
  children,
}) {
  const { match, state, canCorrect } = session;
  const progress = getScoreProgress(state);
  // Goals without a player or a minute only repeat the score, unless the user can complete them.
  const hasTimeline = state.entries.some((entry) => canCorrect || entry.clock || entry.scorerId);
  const [addItem] = correctionItems;
  const totalsItem = state.totals.length > 0 && {
    icon: 'pencil-outline',
    title: 'Edit the score',
    onPress: () => session.openSheet(TotalsSheet),
  };

  const summary = (
    <>
      <FinalScoreCard session={session}>
        <Scoreline match={match} score={state.score} isCompact />
        <PeriodTable match={match} state={state} />
      </FinalScoreCard>
      {children}
    </>
  );
  const playerTables = <PlayerTables session={session} columns={playerColumns} />;

  function buildTimelineTab(label, { header, footer } = {}) {
    const action = canCorrect && (
      <LinkButton label={addItem.title} icon="plus" onPress={addItem.onPress} />
    );
    const content = (
      <Timeline
        session={session}
        sheetsByType={sheetsByType}
        header={
          <>
            {header}
            <SectionHeader title="Timeline" action={action} />
          </>
        }
        footer={footer}
      />
    );
    return { label, content, isScrollable: false };
  }

  const tabs = [
    hasTimeline && !timelineTabLabel
      ? buildTimelineTab('Scorecard', { header: summary, footer: playerTables })
      : {
          label: 'Scorecard',
          content: (
            <>
              {summary}
              {playerTables}
            </>
          ),
        },
    progress.steps.length >= MIN_CHART_STEP_COUNT && {
      label: 'Charts',
      content: (
        <ScoreCharts
          match={match}
          state={state}
          progress={progress}
          comparisonRows={comparisonRows}
        />
      ),
    },
    hasTimeline && timelineTabLabel && buildTimelineTab(timelineTabLabel),
  ];

  return (
    <ScorecardFrame
      session={session}
      subtitle={match.enteredLive && formatPeriodRules(state.rules)}
      menuItems={canCorrect ? [totalsItem, ...correctionItems] : []}
      tabs={tabs.filter(Boolean)}
    />
  );
}
