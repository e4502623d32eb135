import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeDateTimePicker } from "../../components/NativeDateTimePicker";
import { renderScreen } from "../support/render";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const showPicker = Platform.OS === "ios" ? DateTimePicker : DateTimePickerAndroid.open;
const getPickerProps = () => showPicker.mock.lastCall[0];

async function renderPicker(props) {
  const onConfirm = jest.fn();
  await renderScreen(
    <NativeDateTimePicker
      visible
      title="Choose"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  return onConfirm;
}

beforeEach(() => showPicker.mockClear());

test("passes dates as local midnight", async () => {
  await renderPicker({ mode: "date", value: "2027-03-05", minimumDate: "2027-03-01" });
  expect(getPickerProps()).toMatchObject({
    value: new Date(2027, 2, 5),
    minimumDate: new Date(2027, 2, 1),
  });
});

test.each([
  ["date", "2027-03-05", "2027-03-09"],
  ["time", "09:00", "18:05"],
])("confirms a %s as text", async (mode, value, expected) => {
  const onConfirm = await renderPicker({ mode, value });
  await act(() => getPickerProps().onValueChange({}, new Date(2027, 2, 9, 18, 5)));
  if (Platform.OS === "ios") await fireEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test("shows no picker while hidden", async () => {
  await renderPicker({ mode: "time", value: "09:00", visible: false });
  expect(showPicker).not.toHaveBeenCalled();
});
