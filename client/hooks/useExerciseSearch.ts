import type { UseQueryResult } from "@tanstack/react-query";
import { useDeferredValue, useEffect, useMemo, useState, type RefObject } from "react";
import type { FlatList } from "react-native";

import { useExercisesQuery } from "../api/exercises";
import type { Exercise } from "../api/generated";
import { useStarsQuery } from "../api/stars";
import {
  EMPTY_FILTERS,
  filterExercises,
  sortExercises,
  type ExerciseFilters,
} from "../lib/exerciseSearch";

export interface ExerciseSearch {
  query: UseQueryResult<Exercise[]>;
  filters: ExerciseFilters;
  setFilters: (filters: ExerciseFilters) => void;
  results: Exercise[];
  starredIds: ReadonlySet<string>;
  refresh: () => Promise<unknown>;
}

/** The clinician's library, filtered and sorted on the phone. A new search scrolls `listRef` to its start. */
export function useExerciseSearch(listRef: RefObject<FlatList | null>): ExerciseSearch {
  const query = useExercisesQuery();
  const starsQuery = useStarsQuery();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const deferredFilters = useDeferredValue(filters);

  const starredIds = useMemo(() => new Set(starsQuery.data), [starsQuery.data]);
  const sortedExercises = useMemo(
    () => sortExercises(query.data ?? [], starredIds),
    [query.data, starredIds],
  );
  const results = useMemo(
    () => filterExercises(sortedExercises, deferredFilters),
    [sortedExercises, deferredFilters],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, deferredFilters]);

  return {
    query,
    filters,
    setFilters,
    results,
    starredIds,
    refresh: () => Promise.all([query.refetch(), starsQuery.refetch()]),
  };
}
