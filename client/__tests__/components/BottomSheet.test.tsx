import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { BottomSheet } from "../../components/BottomSheet";
import { renderScreen } from "../support/render";

test.each([
  [true, 1],
  [false, 0],
])("with visible %s it dismisses the keyboard %d times", async (visible, callCount) => {
  const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
  await renderScreen(<BottomSheet visible={visible} onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(callCount);
});

test("Android back closes it", async () => {
  const onClose = jest.fn();
  await renderScreen(<BottomSheet visible title="Options" onClose={onClose} />);
  await fireEvent(screen.getByLabelText("Options"), "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});
