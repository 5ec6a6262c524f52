import { router, useNavigation } from "expo-router";

/** Returns a function that leaves the calling screen. It does nothing once that screen has lost focus. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    // A screen opened by a deep link can be the only entry of the navigation stack.
    if (router.canGoBack()) router.back();
    else router.replace("/");
  };
}
