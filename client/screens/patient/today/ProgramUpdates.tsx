import { useQueryClient } from "@tanstack/react-query";

import { programKeys } from "../../../api/programs";
import { progressKeys } from "../../../api/progress";
import { useSocketEvent } from "../../../hooks/useSocketEvent";

/** Refetches the program and its schedule when the clinician changes them. Renders nothing. */
export function ProgramUpdates(): null {
  const queryClient = useQueryClient();
  useSocketEvent("data:changed", ({ patientId }) => {
    void queryClient.invalidateQueries({ queryKey: programKeys.active(patientId) });
    void queryClient.invalidateQueries({ queryKey: progressKeys.detail(patientId) });
  });
  return null;
}
