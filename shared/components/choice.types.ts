/** The props of a control that selects one of several options. */
export type ChoiceProps<Value> = {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};
