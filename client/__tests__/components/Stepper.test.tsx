import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";

import { Stepper } from "../../components/Stepper";
import { renderScreen } from "../support/render";

function SetsStepper() {
  const [sets, setSets] = useState(3);
  return <Stepper label="Sets" value={sets} onChange={setSets} min={1} max={10} />;
}

beforeEach(() => renderScreen(<SetsStepper />));

test("Increase adds one step", async () => {
  await userEvent.press(screen.getByRole("button", { name: "Increase Sets" }));
  expect(screen.getByLabelText("Sets")).toHaveDisplayValue("4");
});

test("a typed value above max is clamped", async () => {
  await fireEvent.changeText(screen.getByLabelText("Sets"), "11");
  expect(screen.getByLabelText("Sets")).toHaveDisplayValue("10");
});

test.each(["", "0", "abc"])("the invalid input %j reverts on blur", async (text) => {
  await fireEvent.changeText(screen.getByLabelText("Sets"), text);
  await fireEvent(screen.getByLabelText("Sets"), "blur");
  expect(screen.getByLabelText("Sets")).toHaveDisplayValue("3");
});
