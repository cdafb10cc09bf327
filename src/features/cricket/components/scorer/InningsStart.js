import { editBatters, getNextBattingTeam, proposeOpeners } from '@toli/domain';
import { useState } from 'react';
import { Button, Row, ScreenBody, ScreenFooter, SectionHeader } from '../../../../components';
import { PlayerFields } from '../PlayerFields';
import { ExtraRunsRow, findOpenExtra } from './ExtraRunsRow';
import { InningsHero } from './InningsHero';
import { InningsSummaryCard } from './InningsSummaryCard';

/** The time before an innings: the toss or the first innings, and the choice of openers. */
export function InningsStart({ session }) {
  const { match, state, roster, canScore } = session;
  const [openers, setOpeners] = useState(() => proposeOpeners(state));
  const [firstInnings] = state.innings;
  const isChase = firstInnings.hasStarted;
  const openExtra = findOpenExtra(session);

  return (
    <>
      <ScreenBody>
        <InningsHero match={match} state={state} />
        {canScore && openExtra && <ExtraRunsRow session={session} entry={openExtra} />}
        {isChase && (
          <InningsSummaryCard match={match} innings={firstInnings} getPlayer={roster.getPlayer} />
        )}
        {canScore && (
          <>
            <SectionHeader title={isChase ? 'Opening the chase' : 'Opening the match'} />
            <PlayerFields
              session={session}
              team={getNextBattingTeam(state)}
              payload={openers}
              onChange={(changes) => setOpeners(editBatters(openers, changes))}
            />
          </>
        )}
      </ScreenBody>
      {canScore && (
        <ScreenFooter>
          <Row>
            {isChase && (
              <Button
                label="Undo"
                icon="undo-variant"
                variant="secondary"
                onPress={session.undoLastEvent}
              />
            )}
            <Button
              label={isChase ? 'Start the chase' : 'Start the match'}
              icon="play"
              isFlexible
              onPress={() => session.recordEvents([{ type: 'innings_started', payload: openers }])}
            />
          </Row>
        </ScreenFooter>
      )}
    </>
  );
}
