import { findShootoutScoreViolation, getShootoutScore } from '@toli/domain';
import { useState } from 'react';
import { BottomSheet, Button, FieldError, useSheet } from '../../../components';
import { amendEnteredResult } from '../../timed/timedSession';
import { ShootoutScoreField } from './ShootoutScoreField';

/** Adds, corrects or removes the shoot-out of a result that was entered after the game. */
export function ShootoutScoreSheet({ session }) {
  const { closeSheet } = useSheet();
  const [shootoutScore, setShootoutScore] = useState(getShootoutScore(session.state));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const violation = findShootoutScoreViolation(shootoutScore);

  function saveShootout() {
    setIsSubmitted(true);
    if (violation) return;
    closeSheet();
    amendEnteredResult(session, { shootoutScore: shootoutScore ?? undefined });
  }

  return (
    <BottomSheet
      title="Edit the shoot-out"
      footer={<Button label="Save result" onPress={saveShootout} />}
    >
      <ShootoutScoreField teams={session.match} value={shootoutScore} onChange={setShootoutScore} />
      <FieldError message={isSubmitted && violation} />
    </BottomSheet>
  );
}
