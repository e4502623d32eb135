import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { fireEvent, screen } from "@testing-library/react-native";

import { ErrorState } from "../../components/ErrorState";
import { FieldError } from "../../components/FieldError";
import { OfflineAnnouncer } from "../../components/OfflineAnnouncer";
import { RefreshFailedBanner } from "../../components/RefreshFailedBanner";
import { ScoreSlider } from "../../components/ScoreSlider";
import { Screen } from "../../components/Screen";
import { Stepper } from "../../components/Stepper";
import { TabBar } from "../../components/TabBar";
import { TAB_ROLE } from "../../constants/accessibility";
import { listAnnouncements } from "../support/announcements";
import { renderScreen, setOnline } from "../support/render";

test("a lost connection is announced once, however many screens are mounted", async () => {
  await renderScreen(
    <>
      <OfflineAnnouncer />
      <Screen />
      <Screen />
    </>,
  );
  await setOnline(false);
  expect(listAnnouncements()).toEqual(["Offline"]);
});

test("a field's error is announced", async () => {
  await renderScreen(<FieldError message="Choose a region" />);
  expect(listAnnouncements()).toEqual(["Choose a region"]);
});

test("a failed refresh is announced", async () => {
  await renderScreen(
    <RefreshFailedBanner query={{ data: [], isError: true, refetch: jest.fn() }} />,
  );
  expect(listAnnouncements()).toEqual(["Couldn’t refresh, so this may be out of date."]);
});

describe("an error on a tab in the background", () => {
  const Tab = createBottomTabNavigator();
  const EmptyTab = () => null;
  const FailedTab = () => <ErrorState onRetry={jest.fn()} />;

  beforeEach(() =>
    renderScreen(
      <Tab.Navigator screenOptions={{ lazy: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="First" component={EmptyTab} />
        <Tab.Screen name="Second" component={FailedTab} />
      </Tab.Navigator>,
    ),
  );

  test("is not announced", () => {
    expect(listAnnouncements()).toEqual([]);
  });

  test("is announced once, however often the tab is opened", async () => {
    for (const name of ["Second", "First", "Second"]) {
      await fireEvent.press(screen.getByRole(TAB_ROLE, { name }));
    }
    expect(listAnnouncements()).toEqual(["Couldn’t load this"]);
  });
});

test.each([
  [4, "Increase pain", "5"],
  [null, "Decrease pain", "0"],
])("from score %s, %s announces %s", async (value, name, expected) => {
  await renderScreen(<ScoreSlider kind="pain" value={value} onChange={jest.fn()} />);
  await fireEvent.press(screen.getByRole("button", { name }));
  expect(listAnnouncements()).toEqual([expected]);
});

test("a stepper's button announces the clamped value", async () => {
  await renderScreen(
    <Stepper label="Hold" value={118} min={0} max={120} step={5} onChange={jest.fn()} />,
  );
  await fireEvent.press(screen.getByRole("button", { name: "Increase Hold" }));
  expect(listAnnouncements()).toEqual(["120"]);
});
