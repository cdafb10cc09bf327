import { useDispatch, useSelector } from 'react-redux';
import { version as appVersion } from '../../../../package.json';
import { ListCard, ListRow, Screen, ScreenBody, Text, useSheet } from '../../../components';
import { selectThemePreference, themePreferenceChanged } from '../../../store/settingsSlice';
import { useRefetchOnChange } from '../../../sync/useRefetchOnChange';
import { useNow } from '../../../utils/useNow';
import { PlanUsageCard } from '../../plans/components/PlanUsageCard';
import { useGetUsageQuery } from '../../plans/plansApi';
import { selectOwnedGroups, selectUsage } from '../../plans/usageSelectors';
import { usePlan } from '../../plans/usePlan';
import { EditNameSheet } from '../components/EditNameSheet';
import { EditUpiIdSheet } from '../components/EditUpiIdSheet';
import { ProfileHeader } from '../components/ProfileHeader';
import { SettingsCard } from '../components/SettingsCard';
import { useProfile } from '../useProfile';
import { useSignOut } from '../useSignOut';

export function ProfileScreen({ navigation }) {
  const dispatch = useDispatch();
  const { openSheet } = useSheet();
  const { profile, updateProfile } = useProfile();
  const handleSignOut = useSignOut();
  const theme = useSelector(selectThemePreference);
  const { plan } = usePlan();
  const now = useNow();
  const usage = useSelector((state) => selectUsage(state, now));
  const ownedGroups = useSelector(selectOwnedGroups);
  const query = useGetUsageQuery();
  useRefetchOnChange(query, ['game']);

  const openNameSheet = () =>
    openSheet(<EditNameSheet displayName={profile.displayName} onSave={updateProfile} />);
  const openUpiIdSheet = () =>
    openSheet(<EditUpiIdSheet upiId={profile.upiId} onSave={updateProfile} />);

  return (
    <Screen header={<ProfileHeader profile={profile} onEdit={openNameSheet} />}>
      <ScreenBody onRefresh={query.refetch}>
        <PlanUsageCard
          user={profile}
          plan={plan}
          usage={usage}
          groupCount={ownedGroups.length}
          onOpenPlans={() => navigation.navigate('Plans')}
        />
        <SettingsCard
          profile={profile}
          theme={theme}
          onEditUpiId={openUpiIdSheet}
          onThemeChange={(preference) => dispatch(themePreferenceChanged(preference))}
          onEmailChange={(isEmailEnabled) => updateProfile({ isEmailEnabled })}
        />
        <ListCard>
          <ListRow icon="logout" title="Sign out" onPress={handleSignOut} />
          <ListRow
            icon="trash-can-outline"
            title="Delete account"
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
        <Text variant="caption" color="textSubtle" align="center">
          Toli {appVersion}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
