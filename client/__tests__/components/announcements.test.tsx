import { fireEvent, screen } from "@testing-library/react-native";

import { FieldError } from "../../components/FieldError";
import { OfflineAnnouncer } from "../../components/OfflineAnnouncer";
import { ScoreSlider } from "../../components/ScoreSlider";
import { Screen } from "../../components/Screen";
import { Stepper } from "../../components/Stepper";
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
