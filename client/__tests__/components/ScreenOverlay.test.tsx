import { act, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler } from "react-native";

import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { ScreenOverlay } from "../../components/ScreenOverlay";
import { renderScreen } from "../support/render";

function FormScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Screen overlay={isOpen && <ScreenOverlay title="Picker" onClose={() => setIsOpen(false)} />}>
      <Button label="Pick" onPress={() => setIsOpen(true)} />
    </Screen>
  );
}

async function openOverlay() {
  const result = await renderScreen(FormScreen);
  await userEvent.press(screen.getByRole("button", { name: "Pick" }));
  return result;
}

test("the covered screen is hidden from screen readers", async () => {
  await openOverlay();
  expect(screen.getByRole("heading", { name: "Picker" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Pick" })).toBeNull();
});

test("Close reveals the covered screen", async () => {
  await openOverlay();
  await userEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(screen.getByRole("button", { name: "Pick" })).toBeOnTheScreen();
});

test("Android back closes the overlay and keeps the route", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const { getCurrentRoute } = await openOverlay();
  // Android calls the newest listener first, and stops at one that returns true.
  const listeners = addListener.mock.calls.map(([, listener]) => listener as () => boolean);
  await act(async () => listeners.reverse().some((listener) => listener()));
  expect(screen.queryByRole("heading", { name: "Picker" })).toBeNull();
  expect(getCurrentRoute().name).toBe("ScreenUnderTest");
});
