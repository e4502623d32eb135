import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { AppErrorBoundary } from "../../components/AppErrorBoundary";
import { RootProviders } from "../../context/RootProviders";
import { createFakeServices } from "../support/fakeServices";

test("reports a rendering fault, hides its details and offers a way back", async () => {
  const logError = jest.spyOn(console, "error").mockImplementation();
  const services = createFakeServices();
  await services.files.writeText("query-cache-patient-1.json", "{}");
  let fault = new Error("technical detail");
  function Content() {
    if (fault) throw fault;
    return <Text>Recovered</Text>;
  }
  await render(
    <RootProviders services={services}>
      <AppErrorBoundary>
        <Content />
      </AppErrorBoundary>
    </RootProviders>,
  );
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(fault, "render");
  expect(screen.queryByText(/technical detail/)).toBeNull();

  fault = undefined;
  await fireEvent.press(screen.getByRole("button", { name: "Back to the start" }));
  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
  expect(await services.files.listNames()).toEqual([]);
  logError.mockRestore();
});
