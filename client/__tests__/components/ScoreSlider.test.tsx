import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { ScoreSlider } from "../../components/ScoreSlider";
import { renderScreen } from "../support/render";

async function renderSlider(value: number | null) {
  const onChange = jest.fn();
  await renderScreen(<ScoreSlider kind="pain" value={value} onChange={onChange} />);
  return onChange;
}

test("an unset score is announced as unset, not as 0", async () => {
  await renderSlider(null);
  expect(screen.getByRole("adjustable", { name: "Pain" })).toHaveAccessibilityValue({
    text: "Not set yet",
  });
});

test("a score is announced with its description", async () => {
  await renderSlider(2);
  expect(screen.getByRole("adjustable", { name: "Pain" })).toHaveAccessibilityValue({
    text: "2 out of 10, Mild",
  });
});

test.each([
  ["Decrease pain", 0],
  ["Increase pain", 1],
])("%s sets an unset score to %i", async (name, expected) => {
  const onChange = await renderSlider(null);
  await userEvent.press(screen.getByRole("button", { name }));
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ["increment", 5],
  ["decrement", 3],
])("the screen reader's %s action changes 4 to %i", async (actionName, expected) => {
  const onChange = await renderSlider(4);
  await fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  expect(onChange).toHaveBeenCalledWith(expected);
});

test("the score cannot exceed 10", async () => {
  await renderSlider(10);
  expect(screen.getByRole("button", { name: "Increase pain" })).toBeDisabled();
});
