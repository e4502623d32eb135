import { randomUUID } from "expo-crypto";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { reorderItems } from "react-native-reorderable-list";

import type { BodySide, Exercise } from "../../../api/generated";
import { PROGRAM_LIMITS } from "../../../constants/programs";
import { useToast } from "../../../hooks/useToast";
import {
  createPrescriptionValues,
  type PrescriptionValues,
  type ProgramFormValues,
} from "../../../lib/programForm";
import { announceMessage } from "../../../services/screenReader";

export interface PrescriptionActions {
  /** Returns the key of the first added prescription. */
  add: (exercises: Exercise[]) => string | null;
  update: (index: number, changes: Partial<PrescriptionValues>) => void;
  setSide: (index: number, side: BodySide | null) => void;
  move: (fromIndex: number, toIndex: number) => void;
  remove: (index: number) => void;
}

function lacksSide({ exercise, bodySide }: PrescriptionValues): boolean {
  return exercise.hasSides && bodySide === null;
}

export function usePrescriptionActions(
  form: UseFormReturn<ProgramFormValues>,
): PrescriptionActions {
  const { t } = useTranslation(["builder", "common"]);
  const showToast = useToast();

  // Read on every call, since a toast's action can run after further edits.
  const getItems = (): PrescriptionValues[] => form.getValues("prescriptions");
  const setItems = (items: PrescriptionValues[]): void => form.setValue("prescriptions", items);

  function update(index: number, changes: Partial<PrescriptionValues>): void {
    setItems(getItems().map((item, i) => (i === index ? { ...item, ...changes } : item)));
  }

  function insert(index: number, addedItems: PrescriptionValues[]): void {
    const items = getItems();
    const limit = PROGRAM_LIMITS.prescriptionCount;
    if (items.length + addedItems.length > limit) {
      showToast({ message: t("picker.limit", { count: limit }), tone: "error" });
    } else {
      setItems([...items.slice(0, index), ...addedItems, ...items.slice(index)]);
    }
  }

  return {
    update,

    add(exercises) {
      const items = exercises.map((exercise) => createPrescriptionValues(exercise, randomUUID()));
      insert(getItems().length, items);
      return items[0]?.prescriptionKey ?? null;
    },

    setSide(index, bodySide) {
      update(index, { bodySide });
      const count = getItems().filter(lacksSide).length;
      if (bodySide && count > 0) {
        showToast({
          message: t("exercises.withoutSide", { count }),
          action: {
            label: t(`exercises.applySide.${bodySide}`),
            onPress: () =>
              setItems(getItems().map((item) => (lacksSide(item) ? { ...item, bodySide } : item))),
          },
        });
      }
    },

    move(fromIndex, toIndex) {
      const items = reorderItems(getItems(), fromIndex, toIndex);
      setItems(items);
      announceMessage(t("row.position", { position: toIndex + 1, total: items.length }));
    },

    remove(index) {
      const removedItem = getItems()[index];
      if (removedItem) {
        setItems(getItems().filter((item) => item !== removedItem));
        showToast({
          message: t("exercises.removed", { name: removedItem.exercise.name }),
          action: { label: t("common:actions.undo"), onPress: () => insert(index, [removedItem]) },
        });
      }
    },
  };
}
