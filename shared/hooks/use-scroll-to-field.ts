import { useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useRef } from "react";
import { Keyboard, type LayoutChangeEvent, type ScrollView } from "react-native";

import { SPACING } from "@/shared/constants/theme";

type ScrollToField = {
  scrollViewRef: RefObject<ScrollView | null>;
  /** The `onLayout` of a direct child of the ScrollView. Without it, the target is the end. */
  handleFieldLayout: (event: LayoutChangeEvent) => void;
};

/** Scrolls the screen's only text field into view when the keyboard opens. */
export function useScrollToField(): ScrollToField {
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffset = useRef<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener("keyboardDidShow", () => {
        if (fieldOffset.current === null) scrollViewRef.current?.scrollToEnd();
        else scrollViewRef.current?.scrollTo({ y: fieldOffset.current - SPACING.sm });
      });
      return () => subscription.remove();
    }, []),
  );

  function handleFieldLayout({ nativeEvent }: LayoutChangeEvent): void {
    fieldOffset.current = nativeEvent.layout.y;
  }

  return { scrollViewRef, handleFieldLayout };
}
