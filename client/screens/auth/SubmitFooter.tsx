import type { ReactElement } from "react";

import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";

interface SubmitFooterProps {
  label: string;
  busy: boolean;
  /** A failure that belongs to no single field. */
  error?: string;
  onSubmit: () => void;
}

/** A form's pinned button. The failure sits with it, where the keyboard cannot hide it. */
export function SubmitFooter({ label, busy, error, onSubmit }: SubmitFooterProps): ReactElement {
  return (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button label={label} busy={busy} onPress={onSubmit} />
    </>
  );
}
