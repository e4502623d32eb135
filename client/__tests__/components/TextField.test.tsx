import { screen, userEvent } from "@testing-library/react-native";

import { TextField } from "../../components/TextField";
import { renderScreen } from "../support/render";

test("Show password reveals the text", async () => {
  await renderScreen(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);
  await userEvent.press(screen.getByRole("button", { name: "Show password" }));
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("an error replaces the hint, on screen and for screen readers", async () => {
  await renderScreen(<TextField label="Password" hint="8 or more characters" error="Too short" />);
  expect(screen.queryByText("8 or more characters")).toBeNull();
  expect(screen.getByHintText("Too short")).toBe(screen.getByLabelText("Password"));
});
