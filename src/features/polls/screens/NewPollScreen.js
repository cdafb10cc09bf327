import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  Button,
  FormTextField,
  Screen,
  ScreenBody,
  ScreenFooter,
  Text,
  useDiscardGuard,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useEnqueueWrite } from '../../../sync/enqueueWrite';
import { spacing } from '../../../theme';
import {
  GroupPendingScreen,
  GroupUnavailableScreen,
} from '../../groups/components/GroupPendingScreen';
import { useGroupQuery } from '../../groups/useGroup';
import { useRoster } from '../../groups/useRoster';
import { ClosingTimeField } from '../components/ClosingTimeField';
import { OptionFields } from '../components/OptionFields';
import { convertPollValues, POLL_DEFAULTS, pollSchema } from '../pollForm';

const resolver = yupResolver(pollSchema);

export function NewPollScreen({ navigation, route }) {
  const { groupId } = route.params;
  const query = useGroupQuery(groupId);
  const { viewer, isCaptain } = useRoster(groupId);
  const { generateId } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const { control, formState, handleSubmit } = useForm({ resolver, defaultValues: POLL_DEFAULTS });
  const allowClose = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    enqueueWrite('createPoll', {
      groupId,
      pollId: generateId(),
      fields: convertPollValues(values),
      authorId: viewer.id,
      createdAt: new Date().toISOString(),
    });
    allowClose();
    navigation.popTo('GroupDetail', { groupId, tab: 'polls' });
  });

  if (!query.group) return <GroupPendingScreen query={query} />;
  if (!isCaptain) {
    return (
      <GroupUnavailableScreen title="Captains only" message="Ask a captain to start the poll." />
    );
  }

  return (
    <Screen header={<AppBar title="New poll" subtitle={query.group.name} isModal />}>
      <ScreenBody>
        <FormTextField
          control={control}
          name="question"
          label="Question"
          placeholder="Where do we play next week?"
          autoFocus
          multiline
          submitBehavior="blurAndSubmit"
          inputStyle={styles.question}
        />
        <OptionFields control={control} />
        <ClosingTimeField control={control} />
        <Text variant="caption" color="textSubtle">
          One vote each. Everyone sees who voted for what.
        </Text>
      </ScreenBody>
      <ScreenFooter>
        <Button label="Post poll" isLoading={formState.isSubmitSuccessful} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: 72, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
