import { Children, type ReactElement, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";
import { ROW_PADDING } from "./ListRow";

/** A card with a divider between its rows. Virtualized lists use `GroupedRow` instead. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padded={false}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider inset={ROW_PADDING} />}
          {row}
        </>
      ))}
    </Card>
  );
}
