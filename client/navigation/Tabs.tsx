import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { IconName } from "../components/Icon";
import { createTabIcon, TabBar } from "../components/TabBar";
import { AREAS } from "./areas";
import type { TabName } from "./routes";
import { useMessagesBadgeCount } from "./areas/messages";
import { useAlertsBadgeCount } from "./areas/patients";

interface TabDefinition {
  name: TabName;
  icon: IconName;
  badgeCount?: number;
}

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const TAB_SCREENS: Record<TabName, ComponentType> = Object.assign(
  {},
  ...AREAS.map((area) => area.tabScreens),
);

function Tabs({ tabs }: { tabs: TabDefinition[] }): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabs.map(({ name, icon, badgeCount }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: createTabIcon(icon),
            tabBarBadge: badgeCount || undefined,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function PatientTabs(): ReactElement {
  const unreadCount = useMessagesBadgeCount();
  return (
    <Tabs
      tabs={[
        { name: "Today", icon: "sun" },
        { name: "Progress", icon: "trending-up" },
        { name: "Journal", icon: "book-open" },
        { name: "Messages", icon: "message-circle", badgeCount: unreadCount },
      ]}
    />
  );
}

export function ClinicianTabs(): ReactElement {
  const alertCount = useAlertsBadgeCount();
  const unreadCount = useMessagesBadgeCount();
  return (
    <Tabs
      tabs={[
        { name: "Patients", icon: "users" },
        { name: "Library", icon: "grid" },
        { name: "Alerts", icon: "bell", badgeCount: alertCount },
        { name: "Messages", icon: "message-circle", badgeCount: unreadCount },
      ]}
    />
  );
}
