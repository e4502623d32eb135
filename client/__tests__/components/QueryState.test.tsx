import { screen, userEvent } from "@testing-library/react-native";

import { QueryState, type QueryStateSource } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import { renderScreen, setOnline } from "../support/render";

async function renderQueryState(overrides: Partial<QueryStateSource<string>>) {
  const query = { data: undefined, isError: false, refetch: jest.fn(), ...overrides };
  await renderScreen(
    <Screen>
      <QueryState query={query} skeleton={null}>
        {(data) => <Text>{data}</Text>}
      </QueryState>
    </Screen>,
  );
  return query;
}

test("a first load is announced as loading", async () => {
  await renderQueryState({});
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("Retry refetches a failed query", async () => {
  const query = await renderQueryState({ isError: true });
  await userEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test("cached data stays on screen when a refetch fails", async () => {
  await renderQueryState({ data: "Cached", isError: true });
  expect(screen.getByText("Cached")).toBeOnTheScreen();
});

test("cached data is shown under the Offline banner", async () => {
  await renderQueryState({ data: "Cached" });
  await setOnline(false);
  expect(screen.getByText("Offline")).toBeOnTheScreen();
  expect(screen.getByText("Cached")).toBeOnTheScreen();
});

test("an uncached query explains that there is no connection", async () => {
  await renderQueryState({});
  await setOnline(false);
  expect(screen.getByRole("heading", { name: "No connection" })).toBeOnTheScreen();
});
