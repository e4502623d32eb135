import type { Area } from "../area";

export const sessionArea: Area = {};
