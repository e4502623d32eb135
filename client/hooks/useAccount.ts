import { type Account, AccountContext } from "../context/AccountContext";
import { useRequiredContext } from "./useRequiredContext";

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountProviders");
}
