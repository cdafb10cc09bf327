import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeEntryScreen } from '../features/auth/screens/CodeEntryScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';

const Stack = createNativeStackNavigator();

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
