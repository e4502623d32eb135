import type { User } from "../api/generated";
import { useAccount } from "./useAccount";

export function useCurrentUser(): User {
  return useAccount().user;
}
