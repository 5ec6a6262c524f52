import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDateTimeField } from "./NativeDateTimeField";

const VALUE = "2027-01-08T18:30:00.000Z";

beforeEach(() => {
  render(<NativeDateTimeField label="Placed" value={VALUE} onChange={jest.fn()} />);
});

if (Platform.OS === "android") {
  it.each([
    ["date", "Placed date, Jan 8, 2027"],
    ["time", "Placed time, 1:30 PM"],
  ])("opens the %s dialog", (mode, name) => {
    const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);

    fireEvent.press(screen.getByRole("button", { name }));

    expect(openDialog).toHaveBeenLastCalledWith({
      mode,
      value: new Date(VALUE),
      is24Hour: false,
      onValueChange: expect.any(Function),
    });
  });
} else {
  it("renders the compact date and time picker", () => {
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode: "datetime",
      display: "compact",
      value: new Date(VALUE),
    });
  });
}
