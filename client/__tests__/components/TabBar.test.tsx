import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { screen, userEvent } from "@testing-library/react-native";

import { TabBar } from "../../components/TabBar";
import { TAB_ROLE } from "../../constants/accessibility";
import { renderScreen } from "../support/render";

const Tab = createBottomTabNavigator();
const EmptyTab = () => null;

function renderTabs(tabBarBadge?: number) {
  return renderScreen(
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={EmptyTab} />
      <Tab.Screen name="Messages" component={EmptyTab} options={{ tabBarBadge }} />
    </Tab.Navigator>,
  );
}

test("a pressed tab becomes the selected one", async () => {
  await renderTabs();
  await userEvent.press(screen.getByRole(TAB_ROLE, { name: "Messages" }));
  expect(screen.getByRole(TAB_ROLE, { selected: true })).toHaveAccessibleName("Messages");
});

test.each([
  [2, "Messages, 2 new"],
  [150, "Messages, 99+ new"],
])("a tab with a count of %i is named as it is drawn: %s", async (count, name) => {
  await renderTabs(count);
  expect(screen.getByRole(TAB_ROLE, { name })).toBeOnTheScreen();
});
