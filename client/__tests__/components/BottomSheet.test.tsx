import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { BottomSheet } from "../../components/BottomSheet";
import { Text } from "../../components/Text";
import { setFontScale } from "../support/fontScale";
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

test.each([
  [1, false],
  [2, true],
])("at font scale %d, the title scrolls with the content: %s", async (fontScale, expected) => {
  setFontScale(fontScale);
  await renderScreen(
    <BottomSheet visible title="Options" onClose={jest.fn()}>
      <Text>Content</Text>
    </BottomSheet>,
  );
  const title = screen.getByRole("heading", { name: "Options" });
  expect(title.parent === screen.getByText("Content").parent).toBe(expected);
});
