import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { SectionTabs } from "../../components/SectionTabs";
import { renderScreen } from "../support/render";

const OPTIONS = [
  { value: "charts", label: "Charts" },
  { value: "sessions", label: "Sessions" },
];

test("scrolls a pressed tab into view", async () => {
  await renderScreen(
    <SectionTabs
      accessibilityLabel="Records"
      options={OPTIONS}
      selectedValue="charts"
      onSelect={jest.fn()}
    />,
  );
  const tab = screen.getByLabelText("Sessions");
  await fireEvent(tab, "layout", { nativeEvent: { layout: { x: 260 } } });
  await fireEvent.press(tab);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 216, animated: true });
});
