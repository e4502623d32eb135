import type { Area } from "../area";

export const progressArea: Area = {};
