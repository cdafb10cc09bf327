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

/** Gives a screen the ReadOnlyBanner if its `route` names the example group or one of its games. */
export function ExampleBannerProvider({ route, children }) {
  const defaultBanner = useContext(ScreenBannerContext);
  const game = useGame(route.params?.gameId);
  const group = useGroup(route.params?.groupId ?? game?.groupId);
  return (
    <ScreenBannerContext value={group?.isExample ? <ReadOnlyBanner /> : defaultBanner}>
      {children}
    </ScreenBannerContext>
  );
}
