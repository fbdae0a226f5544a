import { StackActions, useNavigation } from '@react-navigation/native';
import { playHaptic } from '@/shared/utils/haptics';
import { useRequest, type RequestState } from './useRequest';

/** A response that arrives after the user has left the screen does not navigate. */
export function useSignInRequest(): RequestState<void> {
  const navigation = useNavigation();
  return useRequest({
    onSuccess: () => {
      playHaptic('success');
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Partials' }));
    },
    onError: ({ code }) => {
      if (code !== 'captcha_required') playHaptic('error');
      else if (navigation.isFocused()) navigation.navigate('WebSignIn');
    },
  });
}
