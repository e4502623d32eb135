import { screen, userEvent } from "@testing-library/react-native";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { useUnsavedChangesGuard } from "../../hooks/useUnsavedChangesGuard";
import { renderScreen } from "../support/render";

function GuardedForm({ isDirty }: { isDirty: boolean }) {
  return <ConfirmSheet {...useUnsavedChangesGuard(isDirty).sheetProps} />;
}

test("an unchanged form closes without a question", async () => {
  const { goBack, getCurrentRoute } = await renderScreen(<GuardedForm isDirty={false} />);
  await goBack();
  expect(getCurrentRoute().name).toBe("PreviousScreen");
});

test.each([
  ["Keep editing", "ScreenUnderTest"],
  ["Discard", "PreviousScreen"],
])("%s on a changed form ends on %s", async (name, expectedRoute) => {
  const { goBack, getCurrentRoute } = await renderScreen(<GuardedForm isDirty />);
  await goBack();
  await userEvent.press(screen.getByRole("button", { name }));
  expect(getCurrentRoute().name).toBe(expectedRoute);
});
