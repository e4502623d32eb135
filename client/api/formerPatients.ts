import type { InfiniteData, Query, QueryClient } from "@tanstack/react-query";

import { alertKeys } from "./alerts";
import type { Alert, Conversation, PatientOverview } from "./generated";
import { messageKeys } from "./messages";
import { mapPageItems } from "./paging";
import { patientKeys } from "./patients";

export interface EndedLink {
  patientId: string;
  linkId: string;
}

/** A program version or a session is cached under its own id, so only its data names the patient. */
function belongsToLink({ queryKey, state }: Query, { patientId, linkId }: EndedLink): boolean {
  const data = state.data as { patientId?: string } | null | undefined;
  return queryKey.includes(patientId) || queryKey.includes(linkId) || data?.patientId === patientId;
}

function removeFromLists(queryClient: QueryClient, { linkId }: EndedLink): void {
  const omitLink = <Item extends { linkId: string }>(items: Item[]): Item[] =>
    items.filter((item) => item.linkId !== linkId);

  queryClient.setQueryData<PatientOverview[]>(patientKeys.list, (rows) => rows && omitLink(rows));
  queryClient.setQueryData<Alert[]>(alertKeys.open, (alerts) => alerts && omitLink(alerts));
  queryClient.setQueryData<InfiniteData<{ items: Alert[] }>>(
    alertKeys.acknowledged,
    (data) => data && mapPageItems(data, omitLink),
  );
  queryClient.setQueryData<Conversation[]>(messageKeys.conversations, (conversations) =>
    conversations?.filter(({ id }) => id !== linkId),
  );
  // Writing a list marks it as fresh, although it may lack other changes.
  for (const queryKey of [patientKeys.list, alertKeys.all, messageKeys.conversations]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Deletes a former patient's records from the cache, and so from the phone. */
export function removePatientData(queryClient: QueryClient, link: EndedLink): void {
  removeFromLists(queryClient, link);

  const cache = queryClient.getQueryCache();
  for (const query of cache.findAll({ predicate: (query) => belongsToLink(query, link) })) {
    if (query.isActive()) {
      // A reset alone would restore `initialData`. The refetch tells the open screen that the link has ended.
      query.reset();
      query.setState({ data: undefined, status: "pending" });
      void queryClient.refetchQueries({ queryKey: query.queryKey, exact: true });
    } else {
      cache.remove(query);
    }
  }
}
