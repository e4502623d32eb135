import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ROW_PADDING } from "../../../components/ListRow";
import { SessionRow } from "../../../components/progress/SessionRow";
import { Quote } from "../../../components/Quote";
import { Spacing } from "../../../constants/theme";

/** A session's row followed by its notes, so that a clinician reads them without opening it. */
export function SessionNotesRow(props: ComponentProps<typeof SessionRow>): ReactElement {
  const notes = props.session.logs.flatMap(({ id, exerciseName, note }) =>
    note ? (
      <Quote key={id} label={exerciseName}>
        {note}
      </Quote>
    ) : (
      []
    ),
  );
  return (
    <>
      <SessionRow {...props} />
      {notes.length > 0 && <View style={styles.notes}>{notes}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { gap: Spacing.sm, paddingHorizontal: ROW_PADDING, paddingBottom: ROW_PADDING },
});
