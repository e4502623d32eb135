import { fireEvent, screen, userEvent } from "@testing-library/react-native";

export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Presses the last match, which is the sheet's when a sheet repeats the label of its opener. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name });
  await fireEvent.press(buttons.at(-1)!);
}

/** Presses the only match, with the whole event sequence of a touch. */
export async function pressControl(
  name: string | RegExp,
  role: "button" | "checkbox" | "radio" = "button",
) {
  await userEvent.press(await screen.findByRole(role, { name }));
}
