import type { ReactElement } from "react";

import { Radius, Size } from "../../constants/theme";
import { Card } from "../Card";
import { Skeleton } from "../Skeleton";

export function ScoreTrendSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="40%" height={14} />
      <Skeleton height={150} radius={Radius.md} />
      <Skeleton height={Size.touchTarget} radius={Radius.pill} />
    </Card>
  );
}
