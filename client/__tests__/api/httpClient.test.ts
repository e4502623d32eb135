import { getErrorMessage } from "../../api/errorMessages";
import { getMe, saveLog } from "../../api/generated";
import { subscribeToTokenRejection } from "../../api/httpClient";
import { setAuthToken } from "../../services/apiConnection";
import { buildErrorReply, mockApi } from "../support/mockApi";

const onTokenRejected = jest.fn();
subscribeToTokenRejection(onTokenRejected);

function getFailure(...reply) {
  mockApi.onGet("/me").reply(...reply);
  return getMe().catch((error) => error);
}

beforeEach(() => {
  onTokenRejected.mockClear();
  setAuthToken("secret");
});

test("sends the token as a bearer header", async () => {
  mockApi.onGet("/me").reply(200, {});
  await getMe();
  expect(mockApi.history.get[0].headers.Authorization).toBe("Bearer secret");
});

test("a refusal carries its code and fields but not the request", async () => {
  const error = await getFailure(...buildErrorReply(422, "validation_failed", ["email"]));
  expect(error).toMatchObject({ code: "validation_failed", fields: ["email"], isTransient: false });
  expect(JSON.stringify(error)).not.toContain("secret");
});

test.each(["networkError", "timeout"])(
  "a %s is transient and reads as a failed save",
  async (fault) => {
    mockApi.onGet("/me")[fault]();
    const error = await getMe().catch((reason) => reason);
    expect(error).toMatchObject({ code: "network_error", status: null, isTransient: true });
    expect(getErrorMessage(error)).toBe("Couldn't save, retry");
  },
);

test("a proxy's error page is transient", async () => {
  expect(await getFailure(502, "<h1>Bad gateway</h1>")).toMatchObject({
    code: "unexpected_response",
    isTransient: true,
  });
});

test.each(["<h1>Back soon</h1>", ""])(
  "a 200 with the body %j is no answer of the API",
  async (body) => {
    expect(await getFailure(200, body)).toMatchObject({
      code: "unexpected_response",
      isTransient: true,
    });
  },
);

test("a 204 needs no body", async () => {
  expect(await getFailure(204, "")).toMatchObject({ status: 204 });
});

test("a rate limit says how long to wait", async () => {
  const error = await getFailure(...buildErrorReply(429, "rate_limited"), { "retry-after": "610" });
  expect(getErrorMessage(error)).toBe("Too many attempts. Try again in 11 minutes.");
});

test("a code from a newer server reads as the fallback", async () => {
  expect(getErrorMessage(await getFailure(...buildErrorReply(409, "new_code")), "Fallback")).toBe(
    "Fallback",
  );
});

test.each([
  ["unauthenticated", 1],
  ["invalid_credentials", 0],
])("a 401 with %s rejects the token %i times", async (code, expectedCount) => {
  await getFailure(...buildErrorReply(401, code));
  expect(onTokenRejected).toHaveBeenCalledTimes(expectedCount);
});

test("a late 401 for an earlier token does not reject the current one", async () => {
  await getFailure(() => {
    setAuthToken("newer");
    return buildErrorReply(401, "unauthenticated");
  });
  expect(onTokenRejected).not.toHaveBeenCalled();
});

test("a read that ends after sign-out yields no data", async () => {
  const result = await getFailure(() => {
    setAuthToken(null);
    return [200, { displayName: "Helen" }];
  });
  expect(result).toMatchObject({ code: "unauthenticated" });
});

test.each([
  ["half an emoji", "Sore 😖😖".slice(0, -1), "Sore 😖"],
  ["a NUL character", "Sore\0 knee", "Sore knee"],
])("a note with %s is sent without it", async (_name, note, expectedNote) => {
  mockApi.onPut().reply(200, {});
  await saveLog({ path: { id: "log-1" }, body: { pain: 8, note } });
  expect(JSON.parse(mockApi.history.put[0].data)).toEqual({ pain: 8, note: expectedNote });
});
