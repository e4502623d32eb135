import type { ReactElement } from "react";

import { formatScores } from "../lib/outcomeFormat";
import { isHighPain } from "../lib/pain";
import { Badge } from "./Badge";

interface PainBadgeProps {
  pain: number;
  accessibilityLabel?: string;
}

export function PainBadge({ pain, accessibilityLabel }: PainBadgeProps): ReactElement {
  return (
    <Badge
      label={formatScores({ pain })}
      tone={isHighPain(pain) ? "danger" : "neutral"}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
