import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useProgressQuery } from "../../api/progress";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useStoredValue } from "../../hooks/useStoredValue";
import { useToday } from "../../hooks/useToday";
import { findNextScheduledDate } from "../../lib/adherence";
import { formatTimeOfDay } from "../../lib/dateFormat";
import { addCalendarDays } from "../../lib/dates";
import { PromptCard } from "./PromptCard";

const REPEAT_OFFER_AFTER_DAYS = 14;

/** Offers reminders once there is a scheduled date to be reminded of. */
export function PermissionPrompt(): ReactElement | null {
  const { t } = useTranslation("reminders");
  const user = useCurrentUser();
  const today = useToday(user.timeZone);
  const { data: progress } = useProgressQuery(user.id);
  const { permission, requestPermission } = useNotificationPermission();
  const [nextOfferDate, setNextOfferDate] = useStoredValue("nextReminderOfferDate");

  const isOfferDue = nextOfferDate !== undefined && (nextOfferDate ?? today) <= today;
  if (permission !== "undetermined" || !isOfferDue) return null;
  if (!progress || !findNextScheduledDate(progress.schedules, today)) return null;

  const postponeOffer = (): void =>
    setNextOfferDate(addCalendarDays(today, REPEAT_OFFER_AFTER_DAYS));
  return (
    <PromptCard
      icon="bell"
      title={t("permission.title")}
      message={t("permission.message", { time: formatTimeOfDay(user.reminderTime) })}
      acceptLabel={t("permission.accept")}
      declineLabel={t("permission.decline")}
      onAccept={() => {
        // After one refusal Android can ask again, so the permission alone would keep the card.
        postponeOffer();
        requestPermission();
      }}
      onDecline={postponeOffer}
    />
  );
}
