import { useNavigation } from 'expo-router';

/**
 * Returns a function that calls `callback` only while this screen is the current one. Use it to navigate
 * after a request: the user may have left meanwhile, and the router would then close another screen.
 */
export function useFocusedCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const navigation = useNavigation();
  return (...callbackArguments) => {
    if (navigation.isFocused()) callback(...callbackArguments);
  };
}
