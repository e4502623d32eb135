import type { ReactElement } from "react";

import type { Role } from "../api/generated";
import { useCurrentUser } from "../hooks/useCurrentUser";
import { AcceptDisclaimerScreen } from "../screens/auth/AcceptDisclaimerScreen";
import { AREAS } from "./areas";
import { Stack, STACK_OPTIONS } from "./stack";
import { ClinicianTabs, PatientTabs } from "./Tabs";
import { useNotificationTaps } from "./useNotificationTaps";

function HomeNavigator({ role }: { role: Role }): ReactElement {
  useNotificationTaps(role);
  const isForRole = (entry: { role?: Role }): boolean => (entry.role ?? role) === role;
  const screens = AREAS.flatMap((area) => area.stackScreens ?? []).filter(isForRole);
  const tasks = AREAS.flatMap((area) => area.backgroundTasks ?? []).filter(isForRole);

  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {role === "patient" ? (
          <Stack.Screen name="PatientTabs" component={PatientTabs} />
        ) : (
          <Stack.Screen name="ClinicianTabs" component={ClinicianTabs} />
        )}
        {screens.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {tasks.map(({ component: Task }, index) => (
        <Task key={index} />
      ))}
    </>
  );
}

export function AccountNavigator(): ReactElement {
  const user = useCurrentUser();
  if (user.disclaimerAcceptedAt) return <HomeNavigator role={user.role} />;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="AcceptDisclaimer" component={AcceptDisclaimerScreen} />
    </Stack.Navigator>
  );
}
