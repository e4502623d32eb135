import { screen, userEvent } from "@testing-library/react-native";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { useToast } from "../../hooks/useToast";
import { listAnnouncements } from "../support/announcements";
import { renderScreen } from "../support/render";

function RemoveButton({ onUndo }: { onUndo: () => void }) {
  const showToast = useToast();
  return (
    <Button
      label="Remove"
      onPress={() => showToast({ message: "Removed", action: { label: "Undo", onPress: onUndo } })}
    />
  );
}

async function openToast() {
  const onUndo = jest.fn();
  await renderScreen(
    <Screen>
      <RemoveButton onUndo={onUndo} />
    </Screen>,
  );
  await userEvent.press(screen.getByRole("button", { name: "Remove" }));
  return onUndo;
}

test("a toast is announced to screen readers", async () => {
  await openToast();
  expect(listAnnouncements()).toEqual(["Removed"]);
});

test("a toast's action runs and dismisses the toast", async () => {
  const onUndo = await openToast();
  await userEvent.press(screen.getByRole("button", { name: "Undo" }));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Removed")).not.toBeOnTheScreen();
});
