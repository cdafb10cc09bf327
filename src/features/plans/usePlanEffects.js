import { NavigationContainerRefContext } from '@react-navigation/native';
import { isHigherPlan } from '@toli/domain';
import { useContext, useEffect, useRef } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useSheet } from '../../components';
import { selectGroupsById } from '../../sync/documentSelectors';
import { topicsChanged } from '../../sync/revisionsSlice';
import { useWriteRefusal } from '../../sync/useWriteRefusal';
import { selectUser } from '../auth/authSlice';
import { LimitSheet } from './components/LimitSheet';
import { OwnerLimitSheet } from './components/OwnerLimitSheet';
import { isLimitError, resendAsBonusGame, retryLimitedWrites } from './refusedWrites';
import { usePlan } from './usePlan';

// Several refusals in a row show one sheet.
const REFUSAL_SHEET_KEY = 'limit_refusal';

/** Returns whether `route` shows the group or game that `write` failed to create. */
function isRouteOfRefusedWrite({ name, params }, { type, payload }) {
  if (name === 'GroupDetail') return type === 'createGroup' && params.groupId === payload.groupId;
  return name === 'GameDetail' && type === 'createGame' && params.gameId === payload.gameId;
}

function useLimitSheetOnRefusal() {
  const navigation = useContext(NavigationContainerRefContext);
  const { dispatch, getState } = useStore();
  const { pushSheet } = useSheet();

  useWriteRefusal(({ error, writes: [write] }) => {
    if (!isLimitError(error)) return;
    // The cached usage allowed this write, so it is out of date.
    dispatch(topicsChanged(['account']));
    if (isRouteOfRefusedWrite(navigation.getCurrentRoute(), write)) navigation.goBack();

    const { groupId, gameId } = write.payload;
    const violation = error.details;
    const group = selectGroupsById(getState())[groupId];

    function handleAllowed({ isBonus }) {
      if (isBonus) dispatch(resendAsBonusGame(gameId));
    }

    if (violation.isOwnPlan) {
      pushSheet(
        <LimitSheet violation={violation} group={group} onAllowed={handleAllowed} />,
        REFUSAL_SHEET_KEY,
      );
    } else if (group && group.ownerId !== selectUser(getState()).id) {
      pushSheet(<OwnerLimitSheet violation={violation} group={group} />, REFUSAL_SHEET_KEY);
    }
  });
}

function useRetryOnUpgrade() {
  const dispatch = useDispatch();
  const { plan } = usePlan();
  const previousPlanRef = useRef(plan);

  useEffect(() => {
    if (isHigherPlan(plan, previousPlanRef.current)) dispatch(retryLimitedWrites());
    previousPlanRef.current = plan;
  }, [plan, dispatch]);
}

/** Opens a limit sheet when a plan refuses a queued write, and retries such writes after an upgrade. */
export function usePlanEffects() {
  useLimitSheetOnRefusal();
  useRetryOnUpgrade();
}
