import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the user left the screen while a request was pending. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
