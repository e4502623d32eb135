import type { Area } from "../area";
import { libraryArea } from "./library";
import { messagesArea } from "./messages";
import { patientsArea } from "./patients";
import { progressArea } from "./progress";
import { sessionArea } from "./session";
import { settingsArea } from "./settings";

export const AREAS: Area[] = [
  sessionArea,
  progressArea,
  patientsArea,
  libraryArea,
  messagesArea,
  settingsArea,
];
