import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { ChoiceProps } from "./choice.types";
import { OpacityPressable } from "./OpacityPressable";

type Props<Value> = Omit<ChoiceProps<Value>, "label"> & {
  optionStyle: StyleProp<ViewStyle>;
  children: (optionLabel: string, isSelected: boolean) => ReactNode;
};

/** One radio button per option. The parent view must have the role "radiogroup". */
export function RadioOptions<Value>({
  options,
  value,
  onChange,
  optionStyle,
  children,
}: Props<Value>): ReactNode {
  return options.map((option) => {
    const isSelected = option.value === value;
    return (
      <OpacityPressable
        key={option.label}
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={optionStyle}
      >
        {children(option.label, isSelected)}
      </OpacityPressable>
    );
  });
}
