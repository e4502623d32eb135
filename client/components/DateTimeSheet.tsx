import type { ReactElement } from "react";

import { useServices } from "../hooks/useServices";
import type { DateTimePickerProps } from "../services/types";

/** Asks for a date or a time with the device's picker. */
export function DateTimeSheet(props: DateTimePickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  return <DateTimePicker {...props} />;
}
