import { useEffect } from "react";

import { usePatientsQuery } from "../../../api/patients";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { useServices } from "../../../hooks/useServices";
import { removeDrafts } from "../../../services/programDrafts";

/** Removes the drafts for patients who are no longer linked, since drafts hold notes about them. */
export function DraftCleanup(): null {
  const { crashReporter } = useServices();
  const userId = useCurrentUser().id;
  const { data, isSuccess, isFetchedAfterMount } = usePatientsQuery();
  // A list restored from the cache may lack a patient who was linked since.
  const patients = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => {
    if (patients) {
      const patientIds = patients.map(({ id }) => id);
      removeDrafts(userId, patientIds).catch((error: unknown) =>
        crashReporter.recordError(error, "removeDrafts"),
      );
    }
  }, [userId, patients, crashReporter]);

  return null;
}
