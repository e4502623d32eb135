import type { Area } from "./area";
import { libraryArea } from "./screens/library";
import { messagesArea } from "./screens/messages";
import { patientsArea } from "./screens/patients";
import { progressArea } from "./screens/progress";
import { sessionArea } from "./screens/session";
import { settingsArea } from "./screens/settings";

export const AREAS: Area[] = [
  sessionArea,
  progressArea,
  patientsArea,
  libraryArea,
  messagesArea,
  settingsArea,
];
