import { type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView } from "react-native";

/** For a ScrollView that ends with its only text input: keeps the input visible when the keyboard opens. */
export function useScrollToEndOnKeyboard(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}
