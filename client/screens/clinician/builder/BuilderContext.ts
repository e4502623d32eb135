import { createContext } from "react";

import type { Program } from "../../../api/generated";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import type { CalendarDate } from "../../../lib/dates";
import type { ProgramEditor } from "./useProgramEditor";

export type OverlayName =
  | "menu"
  | "exercisePicker"
  | "prescriptionOptions"
  | "templatePicker"
  | "patientPicker"
  | "saveTemplate"
  | "startDate"
  | "frequency"
  | "precautions"
  | "preview";

/** What the parts of the program builder share. */
export interface Builder {
  editor: ProgramEditor;
  patientId: string;
  /** The first name, as used in sentences. */
  patientName: string;
  activeProgram: Program | null;
  /** In the patient's time zone. */
  today: CalendarDate;
  overlay: OverlayName | null;
  setOverlay: (overlay: OverlayName | null) => void;
  /** The `prescriptionKey` of the row that shows its dose controls. */
  openKey: string | null;
  setOpenKey: (prescriptionKey: string | null) => void;
  discardDraft: () => void;
}

export const BuilderContext = createContext<Builder | null>(null);

export function useBuilder(): Builder {
  return useRequiredContext(BuilderContext, "BuilderContext");
}
