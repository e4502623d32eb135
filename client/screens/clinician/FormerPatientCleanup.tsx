import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { removePatientData } from "../../api/formerPatients";
import { removeStoredAttachments } from "../../api/messages";
import { usePatientsQuery } from "../../api/patients";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useServices } from "../../hooks/useServices";
import { writeMessageDraft } from "../../services/messageDraftStore";
import { removeProgramDrafts } from "../../services/programDraftStore";

/**
 * Removes what the phone holds about each patient who leaves the list. This also covers a link
 * that ended while the app was closed or offline, which no socket event reports.
 */
export function FormerPatientCleanup(): null {
  const { files, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const { data, isSuccess, isFetchedAfterMount } = usePatientsQuery();
  const previousPatients = useRef(data ?? []);
  // A list restored from the cache may lack a patient who was linked since.
  const patients = isSuccess && isFetchedAfterMount ? data : undefined;

  useEffect(() => {
    if (!patients) return;
    const linkIds = new Set(patients.map(({ linkId }) => linkId));
    const formerPatients = previousPatients.current.filter(({ linkId }) => !linkIds.has(linkId));
    previousPatients.current = patients;

    for (const { id, linkId } of formerPatients) {
      removePatientData(queryClient, { patientId: id, linkId });
    }
    Promise.all([
      removeProgramDrafts(
        userId,
        patients.map(({ id }) => id),
      ),
      ...formerPatients.map(({ linkId }) => writeMessageDraft(userId, linkId, { text: "" })),
      formerPatients.length > 0 && removeStoredAttachments(files),
    ]).catch((error: unknown) => crashReporter.recordError(error, "removeFormerPatients"));
  }, [userId, patients, queryClient, files, crashReporter]);

  return null;
}
