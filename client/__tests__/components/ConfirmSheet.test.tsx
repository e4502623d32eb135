import { screen } from "@testing-library/react-native";

import { ConfirmSheet } from "../../components/ConfirmSheet";
import { renderScreen } from "../support/render";

test("an error stays beside the buttons, outside the scrolling message", async () => {
  await renderScreen(
    <ConfirmSheet
      visible
      title="Delete?"
      message="This is final."
      confirmLabel="Delete"
      error="Couldn’t delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
    />,
  );
  const footer = screen.getByRole("button", { name: "Delete" }).parent;
  expect(footer).toContainElement(screen.getByText("Couldn’t delete"));
  expect(footer).not.toContainElement(screen.getByText("This is final."));
});
