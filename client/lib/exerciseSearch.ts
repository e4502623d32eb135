import type { Equipment, Exercise, Position } from "../api/generated";
import type { Region } from "../constants/regions";
import { i18n } from "../locales/i18n";
import { matchesSearch, normalizeSearchText } from "./search";

export type EquipmentFilter = Equipment | "none";

export interface ExerciseFilters {
  query: string;
  region: Region | null;
  positions: Position[];
  equipment: EquipmentFilter[];
  isCustomOnly: boolean;
}

export const EMPTY_FILTERS: ExerciseFilters = {
  query: "",
  region: null,
  positions: [],
  equipment: [],
  isCustomOnly: false,
};

/** Counts the filters that are set in the filter sheet, and so are not visible in the toolbar. */
export function countSheetFilters(filters: ExerciseFilters): number {
  return filters.positions.length + filters.equipment.length + Number(filters.isCustomOnly);
}

function listSearchFields(exercise: Exercise): string[] {
  return [
    exercise.name,
    ...exercise.otherNames,
    ...exercise.muscles,
    ...exercise.equipment.map((item) => i18n.t(`library:equipment.${item}`)),
    i18n.t(`common:regions.${exercise.region}`),
  ];
}

function usesEquipment(exercise: Exercise, filter: EquipmentFilter): boolean {
  // A mat is a comfort, not a requirement.
  return filter === "none"
    ? exercise.equipment.every((item) => item === "mat")
    : exercise.equipment.includes(filter);
}

/** Values within one filter are alternatives; different filters must all match. */
export function filterExercises(exercises: Exercise[], filters: ExerciseFilters): Exercise[] {
  const { query, region, positions, equipment, isCustomOnly } = filters;
  return exercises.filter(
    (exercise) =>
      (region === null || exercise.region === region) &&
      (!isCustomOnly || !exercise.isBuiltIn) &&
      (positions.length === 0 || positions.some((position) => position === exercise.position)) &&
      (equipment.length === 0 || equipment.some((item) => usesEquipment(exercise, item))) &&
      (query === "" || matchesSearch(query, listSearchFields(exercise))),
  );
}

/** Starred exercises first; each group is alphabetical, ignoring case and accents. */
export function sortExercises(exercises: Exercise[], starredIds: ReadonlySet<string>): Exercise[] {
  return exercises
    .map((exercise) => ({
      exercise,
      sortKey: `${starredIds.has(exercise.id) ? 0 : 1}${normalizeSearchText(exercise.name)}`,
    }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey))
    .map(({ exercise }) => exercise);
}
