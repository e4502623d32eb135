import type { ReactElement } from "react";

import { formatScores } from "../lib/outcomeFormat";
import { isHighPain } from "../lib/pain";
import { Badge } from "./Badge";

export function PainBadge({ pain }: { pain: number }): ReactElement {
  return <Badge label={formatScores({ pain })} tone={isHighPain(pain) ? "danger" : "neutral"} />;
}
