import { screen, userEvent } from "@testing-library/react-native";

import { SwitchRow } from "../../components/SwitchRow";
import { renderScreen } from "../support/render";

test.each([
  [false, [[true]]],
  [true, []],
])("with disabled %s, a press on the title reports %j", async (disabled, expectedCalls) => {
  const onValueChange = jest.fn();
  await renderScreen(
    <SwitchRow title="Reminders" value={false} disabled={disabled} onValueChange={onValueChange} />,
  );
  await userEvent.press(screen.getByText("Reminders"));
  expect(onValueChange.mock.calls).toEqual(expectedCalls);
});
