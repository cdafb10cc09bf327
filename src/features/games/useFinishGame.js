import { useToast } from '../../components';
import { useGameWrite } from './useGameWrite';

export function useFinishGame(game) {
  const enqueueGameWrite = useGameWrite(game);
  const showToast = useToast();
  return function finishGame() {
    enqueueGameWrite('finishGame');
    showToast({ message: 'Game finished' });
  };
}
