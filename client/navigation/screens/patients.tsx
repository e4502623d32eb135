import type { Area } from "../area";

export const patientsArea: Area = {};

export function useAlertsBadgeCount(): number {
  return 0;
}
