import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { FigureSide } from "../../api/figures";
import type { Exercise, Prescription } from "../../api/generated";
import { Banner } from "../../components/Banner";
import { Chip } from "../../components/Chip";
import { ChipRow } from "../../components/ChipRow";
import { DemoCard } from "../../components/exercises/DemoCard";
import { ExerciseCues } from "../../components/exercises/ExerciseCues";
import { RegionLabel } from "../../components/exercises/RegionLabel";
import { PrecautionsBanner } from "../../components/program/PrecautionsBanner";
import { Title } from "../../components/Title";
import { Spacing } from "../../constants/theme";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { AboutCard } from "./AboutCard";
import { PrescriptionCard } from "./PrescriptionCard";

const FIGURE_SIDES: FigureSide[] = ["left", "right"];

export interface ExerciseDetailProps {
  exercise: Exercise;
  prescription?: Prescription;
  precautions?: string | null;
}

export function ExerciseDetail({
  exercise,
  prescription,
  precautions = null,
}: ExerciseDetailProps): ReactElement {
  const { t } = useTranslation("library");
  const isClinician = useCurrentUser().role === "clinician";
  const [selectedSide, setSelectedSide] = useState<FigureSide>("right");
  const prescribedSide = FIGURE_SIDES.find((side) => side === prescription?.bodySide);
  const canSelectSide =
    exercise.hasSides && exercise.figureId !== null && !exercise.mediaId && !prescribedSide;
  const setup = [
    exercise.position && t(`positions.${exercise.position}`),
    exercise.equipment.map((item) => t(`equipment.${item}`)).join(", "),
  ];

  return (
    <>
      <View style={styles.heading}>
        <Title>{exercise.name}</Title>
        <RegionLabel region={exercise.region} detail={setup.filter(Boolean).join(" · ")} />
      </View>
      {isClinician && exercise.archived && <Banner icon="archive" message={t("detail.archived")} />}
      <DemoCard exercise={exercise} side={prescribedSide ?? selectedSide} />
      {canSelectSide && (
        <ChipRow wrap role="radiogroup" accessibilityLabel={t("detail.sideShown")}>
          {FIGURE_SIDES.map((side) => (
            <Chip
              key={side}
              role="radio"
              label={t(`detail.showSide.${side}`)}
              selected={side === selectedSide}
              onPress={() => setSelectedSide(side)}
            />
          ))}
        </ChipRow>
      )}
      {prescription && <PrescriptionCard prescription={prescription} />}
      {prescription?.note ? (
        <Banner icon="message-circle" title={t("detail.note")} message={prescription.note} />
      ) : null}
      <PrecautionsBanner precautions={precautions} />
      <ExerciseCues exercise={exercise} />
      {isClinician && <AboutCard exercise={exercise} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: Spacing.xs },
});
