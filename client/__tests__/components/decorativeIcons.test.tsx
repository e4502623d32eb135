import { Button } from "../../components/Button";
import * as icon from "../../components/Icon";
import { OptionCard } from "../../components/OptionCard";
import { setFontScale } from "../support/fontScale";
import { renderScreen } from "../support/render";

const renderIcon = jest.spyOn(icon, "Icon");

beforeEach(() => renderIcon.mockClear());

describe.each([
  ["Button", <Button key="button" label="Start" icon="play" onPress={jest.fn()} />],
  [
    "OptionCard",
    <OptionCard
      key="option"
      title="Patient"
      icon="activity"
      selected={false}
      onPress={jest.fn()}
    />,
  ],
])("%s", (_, element) => {
  test.each([
    [1, true],
    [2, false],
  ])("at font scale %d, shows its icon: %s", async (fontScale, expected) => {
    setFontScale(fontScale);
    await renderScreen(element);
    expect(renderIcon.mock.calls.length > 0).toBe(expected);
  });
});
