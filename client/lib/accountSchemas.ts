import { z } from "zod";

import { i18n } from "../locales/i18n";

/** These repeat the limits in server/openapi.json; a test compares them. */
export const MAX_NAME_LENGTH = 100;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
const RESET_CODE_LENGTH = 6;

const t = i18n.getFixedT(null, "auth", "validation");

const displayName = z
  .string()
  .trim()
  .min(1, t("nameRequired"))
  .max(MAX_NAME_LENGTH, t("nameTooLong", { count: MAX_NAME_LENGTH }));

const email = z.string().trim().toLowerCase().regex(z.regexes.unicodeEmail, t("emailInvalid"));

const existingPassword = z.string().min(1, t("passwordRequired"));

const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, t("passwordTooShort", { count: MIN_PASSWORD_LENGTH }))
  .max(MAX_PASSWORD_LENGTH, t("passwordTooLong", { count: MAX_PASSWORD_LENGTH }));

const resetCode = z
  .string()
  .transform((text) => text.replace(/\D/g, ""))
  .pipe(z.string().length(RESET_CODE_LENGTH, t("codeInvalid", { count: RESET_CODE_LENGTH })));

export const signUpSchema = z.object({
  role: z.enum(["patient", "clinician"], t("roleRequired")),
  displayName,
  email,
  password: newPassword,
});
export const signInSchema = z.object({ email, password: existingPassword });
export const forgotPasswordSchema = z.object({ email });
export const resetPasswordSchema = z.object({ code: resetCode, newPassword });
export const changePasswordSchema = z.object({ currentPassword: existingPassword, newPassword });
export const nameSchema = z.object({ displayName });
