import { type Auth, AuthContext } from "../context/AuthContext";
import { useRequiredContext } from "./useRequiredContext";

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, "AuthProvider");
}
