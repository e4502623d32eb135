import type { QueryKey } from "@tanstack/react-query";

import { alertKeys } from "./alerts";
import type { User } from "./generated";
import { linkKeys } from "./links";
import { patientKeys } from "./patients";
import { programKeys } from "./programs";
import { progressKeys } from "./progress";

/** The queries that `user` needs offline, which no other data may evict from the stored cache. */
export function listEssentialKeys({ id, role }: User): QueryKey[] {
  return role === "patient"
    ? [linkKeys.mine, programKeys.active(id), progressKeys.detail(id)]
    : [patientKeys.list, alertKeys.open];
}
