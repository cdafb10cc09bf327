import { useLiveSheet } from '../../../components';

/**
 * Renders an engine's `View`, and adds `openSheet(Sheet, props)` to its `session`, for sheets that
 * record events. `Sheet` receives the current session. It closes if this phone loses the lock, or
 * if a refusal shortens the log, because its props can refer to the refused events.
 */
export function MatchView({ View, session }) {
  const { canCorrect, match } = session;
  const openLiveSheet = useLiveSheet((Sheet, props, minSeq) =>
    canCorrect && match.lastSeq >= minSeq ? <Sheet session={session} {...props} /> : null,
  );

  function openSheet(Sheet, props) {
    openLiveSheet(Sheet, props, match.lastSeq);
  }

  return <View session={{ ...session, openSheet }} />;
}
