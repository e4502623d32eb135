import { type ReactElement, useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/account";
import { getErrorMessage } from "../../api/errorMessages";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useStoredValue } from "../../hooks/useStoredValue";
import { useToast } from "../../hooks/useToast";
import { formatZoneCity } from "../../lib/timeZoneOptions";
import { subscribeToClock } from "../../services/clock";
import { getDeviceTimeZone } from "../../services/deviceTimeZone";
import { PromptCard } from "./PromptCard";

/** Offers once to follow the phone into a new zone. A zone chosen in Settings prompts nothing. */
export function TimeZonePrompt(): ReactElement | null {
  const { t } = useTranslation("reminders");
  const showToast = useToast();
  const profileZone = useCurrentUser().timeZone;
  const deviceZone = useSyncExternalStore(subscribeToClock, getDeviceTimeZone);
  const [acknowledgedZone, setAcknowledgedZone] = useStoredValue("acknowledgedDeviceZone");
  const updateProfile = useUpdateProfileMutation();
  const isNewZone = acknowledgedZone !== undefined && acknowledgedZone !== deviceZone;

  useEffect(() => {
    if (isNewZone && deviceZone === profileZone) setAcknowledgedZone(deviceZone);
  }, [isNewZone, deviceZone, profileZone, setAcknowledgedZone]);

  if (!isNewZone || deviceZone === profileZone) return null;

  const cities = {
    deviceCity: formatZoneCity(deviceZone),
    profileCity: formatZoneCity(profileZone),
  };
  const followDeviceZone = (): void =>
    updateProfile.mutate(
      { timeZone: deviceZone },
      {
        onSuccess: () => showToast({ message: t("timeZone.changed", cities), tone: "success" }),
        onError: (error) => showToast({ message: getErrorMessage(error), tone: "error" }),
      },
    );
  return (
    <PromptCard
      icon="globe"
      title={t("timeZone.title", cities)}
      message={t("timeZone.message", cities)}
      acceptLabel={t("timeZone.accept")}
      declineLabel={t("timeZone.decline")}
      busy={updateProfile.isPending}
      onAccept={followDeviceZone}
      onDecline={() => setAcknowledgedZone(deviceZone)}
    />
  );
}
