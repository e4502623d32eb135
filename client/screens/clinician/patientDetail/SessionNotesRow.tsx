import type { ComponentProps, ReactElement } from "react";

import { SessionRow } from "../../../components/progress/SessionRow";
import { RowNote } from "../../../components/RowNote";

/** A session's row followed by its notes, so that a clinician reads them without opening it. */
export function SessionNotesRow(props: ComponentProps<typeof SessionRow>): ReactElement {
  return (
    <>
      <SessionRow {...props} />
      {props.session.logs.map(({ id, exerciseName, note }) => (
        <RowNote key={id} label={exerciseName} text={note} />
      ))}
    </>
  );
}
