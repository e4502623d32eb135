import { useJournal } from "../../../api/journal";
import { useSessionHistory } from "../../../api/sessions";
import { useCurrentUser } from "../../../hooks/useCurrentUser";

/** Keeps the session history and the journal cached, so that tabs never opened still work offline. */
export function HistoryPrefetch(): null {
  const patientId = useCurrentUser().id;
  useSessionHistory(patientId);
  useJournal(patientId);
  return null;
}
