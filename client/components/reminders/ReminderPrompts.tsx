import type { ReactElement } from "react";

import { PermissionPrompt } from "./PermissionPrompt";
import { TimeZonePrompt } from "./TimeZonePrompt";

export function ReminderPrompts(): ReactElement {
  return (
    <>
      <TimeZonePrompt />
      <PermissionPrompt />
    </>
  );
}
