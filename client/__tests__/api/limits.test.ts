import openApi from "../../../server/openapi.json";
import {
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "../../lib/accountSchemas";
import { MAX_MESSAGE_LENGTH } from "../../lib/messages";

const { SignUpRequest, SendMessageRequest } = openApi.components.schemas;

test("the account forms use the server's limits", () => {
  expect(SignUpRequest.properties).toMatchObject({
    displayName: { maxLength: MAX_NAME_LENGTH },
    password: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
  });
});

test("the composer uses the server's limit", () => {
  expect(SendMessageRequest.properties.text.maxLength).toBe(MAX_MESSAGE_LENGTH);
});
