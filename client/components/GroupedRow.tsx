import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Radius } from "../constants/theme";
import { createThemedStyles } from "../hooks/createThemedStyles";
import { Divider } from "./Divider";
import { ROW_PADDING } from "./ListRow";

interface GroupedRowProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** Row `index` of `count` in a virtualized list; adjacent rows render as one card. */
export function GroupedRow({ index, count, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider inset={ROW_PADDING} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.surfaceMiddle,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: Radius.card, borderTopRightRadius: Radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.card,
    borderBottomRightRadius: Radius.card,
  },
}));
