import { ServicesContext } from "../context/ServicesContext";
import type { Services } from "../services/types";
import { useRequiredContext } from "./useRequiredContext";

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
