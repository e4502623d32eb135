import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { ListRow } from "../../components/ListRow";
import { renderScreen } from "../support/render";

function renderRow(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  return renderScreen(<ListRow title="Reminder time" titleLines={1} value="18:00" />);
}

test("at the default text size the value stands beside a truncated title", async () => {
  await renderRow(1);
  const title = screen.getByText("Reminder time");
  expect(title).toHaveProp("numberOfLines", 1);
  expect(title.parent).not.toContainElement(screen.getByText("18:00"));
});

test("at 200% the value stands under the whole title", async () => {
  await renderRow(2);
  const title = screen.getByText("Reminder time");
  expect(title.props.numberOfLines).toBeUndefined();
  expect(title.parent).toContainElement(screen.getByText("18:00"));
});
