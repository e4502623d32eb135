import type { ReactElement } from "react";

import { Card } from "../../../components/Card";
import { Skeleton, SkeletonRows } from "../../../components/Skeleton";
import { Radius, Size } from "../../../constants/theme";

export function TodaySkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="35%" height={12} />
        <Skeleton width="70%" height={32} />
        <Skeleton width="90%" height={14} />
        <Skeleton height={Size.button} radius={Radius.pill} />
      </Card>
      <Card>
        <Skeleton width="25%" height={12} />
        <Skeleton height={56} />
      </Card>
      <SkeletonRows count={4} leading="thumbnail" />
    </>
  );
}
