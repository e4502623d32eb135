import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { AcceptDisclaimerScreen } from "../../../screens/auth/AcceptDisclaimerScreen";
import { ForgotPasswordScreen } from "../../../screens/auth/ForgotPasswordScreen";
import { ResetPasswordScreen } from "../../../screens/auth/ResetPasswordScreen";
import { SignInScreen } from "../../../screens/auth/SignInScreen";
import { SignUpScreen } from "../../../screens/auth/SignUpScreen";
import { WelcomeScreen } from "../../../screens/auth/WelcomeScreen";
import { buildUser } from "../../support/builders";
import { fillFields, pressButton } from "../../support/formActions";
import { buildErrorReply, mockApi } from "../../support/mockApi";
import { renderScreen } from "../../support/render";

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/Berlin" }] }));

const credentials = { token: "secret", user: buildUser() };
const params = { email: "helen@example.com" };
const getPostedBody = () => JSON.parse(mockApi.history.post[0].data);

describe("Welcome", () => {
  test.each([
    ["Create account", "SignUp"],
    ["Sign in", "SignIn"],
  ])("%s opens %s", async (label, routeName) => {
    const { getCurrentRoute } = await renderScreen(WelcomeScreen);
    await pressButton(label);
    expect(getCurrentRoute().name).toBe(routeName);
  });
});

describe("Sign-up", () => {
  async function submitForm() {
    await fireEvent.press(screen.getByRole("radio", { name: "I’m a clinician" }));
    await fillFields({
      "Full name": " Dana ",
      Email: " Dana@Example.com ",
      Password: " spaces count ",
    });
    await pressButton("Create account");
  }

  test("names each missing field and sends nothing", async () => {
    await renderScreen(SignUpScreen);
    await pressButton("Create account");
    for (const message of [
      /Choose patient or clinician/,
      /Enter your name/,
      /Enter an email/,
      /Use at least 8/,
    ]) {
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
    expect(mockApi.history.post).toEqual([]);
  });

  test("scrolls to the role choice when it is missing", async () => {
    await renderScreen(SignUpScreen);
    await fillFields({ "Full name": "Dana", Email: params.email, Password: "a long password" });
    jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressButton("Create account");
    await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 }));
  });

  test("sends tidied input with the phone's time zone and signs in", async () => {
    mockApi.onPost("/auth/signup").reply(201, credentials);
    const { auth } = await renderScreen(SignUpScreen);
    await submitForm();
    await waitFor(() => expect(auth.signIn).toHaveBeenCalledWith(credentials));
    expect(getPostedBody()).toEqual({
      role: "clinician",
      displayName: "Dana",
      email: "dana@example.com",
      password: " spaces count ",
      timeZone: "Europe/Berlin",
    });
  });

  test("signs up without a time zone that the server does not know", async () => {
    mockApi
      .onPost("/auth/signup")
      .reply(({ data }) =>
        JSON.parse(data).timeZone
          ? buildErrorReply(422, "validation_failed", ["timeZone"])
          : [201, credentials],
      );
    const { auth } = await renderScreen(SignUpScreen);
    await submitForm();
    await waitFor(() => expect(auth.signIn).toHaveBeenCalledWith(credentials));
  });

  test("keeps the input when the email is taken", async () => {
    mockApi.onPost("/auth/signup").reply(...buildErrorReply(409, "email_taken"));
    await renderScreen(SignUpScreen);
    await submitForm();
    expect(await screen.findByText(/already uses this email/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Full name")).toHaveDisplayValue(" Dana ");
  });

  test("asks before discarding typed details", async () => {
    const { goBack } = await renderScreen(SignUpScreen);
    await fillFields({ "Full name": "Dana" });
    await goBack();
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Sign-in", () => {
  test.each([
    [buildErrorReply(401, "invalid_credentials"), "That email and password don’t match."],
    [buildErrorReply(503, "service_unavailable"), "Couldn't save, retry"],
  ])("shows the failure %j and keeps the password", async (reply, message) => {
    mockApi.onPost("/auth/login").reply(...reply);
    await renderScreen(SignInScreen, { params });
    await fillFields({ Password: "a long password" });
    await pressButton("Sign in");
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("a long password");
  });

  test("carries the typed email to Forgot password", async () => {
    const { getCurrentRoute } = await renderScreen(SignInScreen);
    await fillFields({ Email: params.email });
    await pressButton("Forgot password?");
    expect(getCurrentRoute()).toEqual({ name: "ForgotPassword", params });
  });
});

describe("Password reset", () => {
  async function submitCode(code) {
    await fillFields({ "Code from the email": code, "New password": "a new password" });
    await pressButton("Set new password");
  }

  test("requesting a code opens the code form", async () => {
    mockApi.onPost("/auth/forgot-password").reply(204);
    const { getCurrentRoute } = await renderScreen(ForgotPasswordScreen, { params });
    await pressButton("Send code");
    await waitFor(() => expect(getCurrentRoute()).toEqual({ name: "ResetPassword", params }));
  });

  test("a code pasted with spaces signs the user in", async () => {
    mockApi.onPost("/auth/reset-password").reply(200, credentials);
    const { auth } = await renderScreen(ResetPasswordScreen, { params });
    await submitCode(" 123 456");
    await waitFor(() => expect(auth.signIn).toHaveBeenCalledWith(credentials));
    expect(getPostedBody()).toEqual({ ...params, code: "123456", newPassword: "a new password" });
  });

  test("a wrong code is named", async () => {
    mockApi.onPost("/auth/reset-password").reply(...buildErrorReply(422, "reset_code_invalid"));
    await renderScreen(ResetPasswordScreen, { params });
    await submitCode("000000");
    expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
  });
});

describe("Disclaimer", () => {
  test.each([
    ["patient", /call your local emergency number/],
    ["clinician", /have not been clinically reviewed/],
  ])("has wording for a %s", async (role, text) => {
    await renderScreen(AcceptDisclaimerScreen, { user: buildUser({ role }) });
    expect(screen.getByText(/is not a medical device/)).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows a failed acceptance", async () => {
    mockApi.onPatch("/me", { disclaimerAccepted: true }).networkError();
    await renderScreen(AcceptDisclaimerScreen);
    await pressButton("I understand");
    expect(await screen.findByText("Couldn't save, retry")).toBeOnTheScreen();
  });
});
