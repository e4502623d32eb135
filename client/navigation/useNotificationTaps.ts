import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { Role } from "../api/generated";
import { useServices } from "../hooks/useServices";

/** Opens the tab that a tapped notification names. Call it from the navigator's parent. */
export function useNotificationTaps(role: Role): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps((screen) => {
        if (role === "patient" && screen !== "Alerts") {
          navigation.navigate("PatientTabs", { screen }, { pop: true });
        } else if (role === "clinician" && screen !== "Today") {
          navigation.navigate("ClinicianTabs", { screen }, { pop: true });
        }
      }),
    [notifications, navigation, role],
  );
}
