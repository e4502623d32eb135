import { i18n } from "../locales/i18n";

/** "67%", or a dash when `percent` is null because no date was scheduled. */
export function formatPercent(percent: number | null): string {
  return percent === null ? i18n.t("common:noValue") : i18n.t("progress:percent", { percent });
}
