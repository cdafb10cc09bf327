import { useNavigation } from '@react-navigation/native';
import { getFirstName } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, ScreenBody, ScreenFooter, Text } from '../../../components';
import { selectUser } from '../../auth/authSlice';
import { ExampleGroupLink } from '../../example/components/ExampleGroupLink';
import { useOpenCreateGroup } from '../../groups/useOpenCreateGroup';
import { HomeDuesCard } from '../../payments/components/HomeDuesCard';
import { EmptyPitch } from './EmptyPitch';

/** Home without a group. Someone who left their last group can still have dues. */
export function EmptyHome({ onRefresh }) {
  const navigation = useNavigation();
  const { displayName } = useSelector(selectUser);
  const openCreateGroup = useOpenCreateGroup();

  return (
    <>
      <ScreenBody style={styles.body} onRefresh={onRefresh}>
        <HomeDuesCard />
        <EmptyPitch userName={displayName} />
        <Text role="heading" variant="heading">
          You’re first on the ground, {getFirstName(displayName)}. Call&nbsp;your&nbsp;toli.
        </Text>
        <Text color="textSubtle">
          Start a group for your weekly game, or join one with the code your captain sent.
        </Text>
      </ScreenBody>
      <ScreenFooter>
        <ExampleGroupLink />
        <Button label="Create a group" icon="plus" onPress={openCreateGroup} />
        <Button
          label="Join with code"
          icon="pound"
          variant="secondary"
          onPress={() => navigation.navigate('JoinGroup')}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ body: { justifyContent: 'center' } });
