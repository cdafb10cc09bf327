import { useContext } from 'react';
import { Banner, ScreenBannerContext } from '../../../components';
import { useGame } from '../../games/useGame';
import { useGroup } from '../../groups/useGroup';

function ReadOnlyBanner() {
  return (
    <Banner
      icon="eye-outline"
      tone="info"
      title="Read only."
      message="Look around, it’s all sample data."
    />
  );
}

/** Gives a screen the ReadOnlyBanner if `groupId` or `gameId` belongs to the example group. */
export function ExampleBannerProvider({ groupId, gameId, children }) {
  const defaultBanner = useContext(ScreenBannerContext);
  const game = useGame(gameId);
  const group = useGroup(groupId ?? game?.groupId);
  return (
    <ScreenBannerContext value={group?.isExample ? <ReadOnlyBanner /> : defaultBanner}>
      {children}
    </ScreenBannerContext>
  );
}
