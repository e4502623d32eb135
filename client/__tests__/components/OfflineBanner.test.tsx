import { screen } from "@testing-library/react-native";

import { OfflineBanner } from "../../components/OfflineBanner";
import { AuthContext } from "../../context/AuthContext";
import { renderScreen, setOnline } from "../support/render";

test("a signed-in user is told that saved data is shown", async () => {
  await renderScreen(<OfflineBanner />);
  await setOnline(false);
  expect(screen.getByRole("status")).toHaveTextContent(/Offline.*saved on this phone/);
});

test("a signed-out user, who has no saved data, is told only Offline", async () => {
  const auth = { state: { status: "signedOut" } as const, signIn: jest.fn(), signOut: jest.fn() };
  await renderScreen(
    <AuthContext value={auth}>
      <OfflineBanner />
    </AuthContext>,
  );
  await setOnline(false);
  expect(screen.getByRole("status")).toHaveTextContent(/Offline$/);
});
