import { Button, ScreenFooter } from '../../../components';
import { useOpenCreateGroup } from '../../groups/useOpenCreateGroup';

export function ExampleFooter() {
  const openCreateGroup = useOpenCreateGroup();
  return (
    <ScreenFooter>
      <Button label="Start your own group" onPress={openCreateGroup} />
    </ScreenFooter>
  );
}
