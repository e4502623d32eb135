import { screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { ActionSheet } from "../../components/ActionSheet";
import { renderScreen } from "../support/render";

function Menu({ onCopy }: { onCopy: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      visible={isVisible}
      actions={[{ label: "Copy", onPress: onCopy }]}
      onClose={() => setIsVisible(false)}
    />
  );
}

test("an action does not run while the sheet is visible", async () => {
  const onCopy = jest.fn();
  await renderScreen(
    <ActionSheet visible actions={[{ label: "Copy", onPress: onCopy }]} onClose={jest.fn()} />,
  );
  await userEvent.press(screen.getByRole("button", { name: "Copy" }));
  expect(onCopy).not.toHaveBeenCalled();
});

test.each([
  ["Copy", 1],
  ["Cancel", 0],
])("after %s closes the sheet, the action has run %i times", async (name, callCount) => {
  const onCopy = jest.fn();
  await renderScreen(<Menu onCopy={onCopy} />);
  await userEvent.press(screen.getByRole("button", { name }));
  expect(onCopy).toHaveBeenCalledTimes(callCount);
});
