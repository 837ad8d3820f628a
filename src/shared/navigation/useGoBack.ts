import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back, or to the app's first screen when a link opened this one directly. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(StackActions.replace('Home'));
}
