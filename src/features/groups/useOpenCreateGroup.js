import { useNavigation } from '@react-navigation/native';

/** Returns the handler of every Create group button. */
export function useOpenCreateGroup() {
  const navigation = useNavigation();
  return () => navigation.navigate('CreateGroup');
}
