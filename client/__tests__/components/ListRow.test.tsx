import { screen } from "@testing-library/react-native";

import { CountBadge } from "../../components/CountBadge";
import { ListRow } from "../../components/ListRow";
import { Text } from "../../components/Text";
import { setFontScale } from "../support/fontScale";
import { renderScreen } from "../support/render";

function renderRow(fontScale) {
  setFontScale(fontScale);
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

test.each([
  [1, false],
  [2, true],
])("at font scale %d, the thumbnail is in the title's column: %s", async (fontScale, expected) => {
  setFontScale(fontScale);
  await renderScreen(<ListRow title="Heel Slide" thumbnail={<Text>Figure</Text>} />);
  expect(screen.getByText("Figure").parent === screen.getByText("Heel Slide").parent).toBe(
    expected,
  );
});

test("a row of plain texts is labelled with them in order", async () => {
  await renderScreen(
    <ListRow title="Reminder" subtitle="Daily" value="18:00" onPress={jest.fn()} />,
  );
  expect(screen.getByRole("button", { name: "Reminder, Daily, 18:00" })).toBeOnTheScreen();
});

test("a row with a badge takes its name from its content, including the badge's label", async () => {
  const badge = <CountBadge count={2} accessibilityLabel="2 unread" />;
  await renderScreen(
    <ListRow title="Ana" badges={badge} showChevron={false} onPress={jest.fn()} />,
  );
  expect(screen.getByRole("button", { name: "Ana 2 unread" })).toBeOnTheScreen();
});
