import { ChangePasswordScreen } from "../../screens/settings/ChangePasswordScreen";
import { DisclaimerScreen } from "../../screens/settings/DisclaimerScreen";
import { EditNameScreen } from "../../screens/settings/EditNameScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import { TimeZoneScreen } from "../../screens/settings/TimeZoneScreen";
import { type Area, defineScreen } from "../area";

export const settingsArea: Area = {
  stackScreens: [
    defineScreen({ name: "Settings", component: SettingsScreen }),
    defineScreen({ name: "EditName", component: EditNameScreen }),
    defineScreen({ name: "TimeZone", component: TimeZoneScreen }),
    defineScreen({ name: "ChangePassword", component: ChangePasswordScreen }),
    defineScreen({ name: "Disclaimer", component: DisclaimerScreen }),
  ],
};
