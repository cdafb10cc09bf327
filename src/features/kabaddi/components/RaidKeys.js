import { countOnMat, getOpponent, getTacklePoints, getTeamName } from '@toli/domain';
import { MenuSheet, Row } from '../../../components';
import { teamTones } from '../../../theme';
import { Key } from '../../matches/components/Key';
import { useIsShortScreen } from '../../timed/useIsShortScreen';

const KEYED_TOUCH_COUNTS = [1, 2, 3];
const MIN_LISTED_TOUCH_COUNT = 4;

/** The results of a raid by `team` on `mat`. `onRecord` receives `{ points, isRaiderOut }`. */
export function RaidKeys({ session, mat, team, onRecord }) {
  const isShortScreen = useIsShortScreen();
  const opponent = getOpponent(team);
  const defenderCount = countOnMat(mat[opponent]);
  const getHapticType = (isAllOut) => (isAllOut ? 'notificationWarning' : 'selection');
  const touchKeyProps = {
    ...teamTones[team],
    variant: isShortScreen ? 'title' : 'heading',
    height: isShortScreen ? 56 : 82,
  };
  const resultKeyProps = { variant: 'title', height: isShortScreen ? 56 : 68 };

  function selectTouchCount() {
    const items = Array.from({ length: defenderCount - MIN_LISTED_TOUCH_COUNT + 1 }, (_, index) => {
      const points = MIN_LISTED_TOUCH_COUNT + index;
      return {
        title: `${points} touches`,
        caption: points === defenderCount && 'All out',
        hasChevron: true,
        onPress: () => onRecord({ points }),
      };
    });
    if (items.length === 1) onRecord({ points: MIN_LISTED_TOUCH_COUNT });
    else session.openSheet(MenuSheet, { title: 'How many touches?', items });
  }

  return (
    <>
      <Row>
        {KEYED_TOUCH_COUNTS.map((points) => (
          <Key
            key={points}
            label={String(points)}
            caption={points === 1 ? 'touch' : 'touches'}
            isDisabled={points > defenderCount}
            hapticType={getHapticType(points === defenderCount)}
            {...touchKeyProps}
            onPress={() => onRecord({ points })}
          />
        ))}
        <Key
          label="4+"
          caption="touches"
          isDisabled={defenderCount < MIN_LISTED_TOUCH_COUNT}
          {...touchKeyProps}
          onPress={selectTouchCount}
        />
      </Row>
      <Row>
        <Key
          label="Empty"
          caption="No touch"
          {...resultKeyProps}
          onPress={() => onRecord({ points: 0 })}
        />
        <Key
          label="Tackled"
          caption={`+${getTacklePoints(mat[opponent])} to ${getTeamName(session.match, opponent)}`}
          hapticType={getHapticType(countOnMat(mat[team]) === 1)}
          {...resultKeyProps}
          {...teamTones[opponent]}
          onPress={() => onRecord({ points: 0, isRaiderOut: true })}
        />
      </Row>
    </>
  );
}
