import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { getLocales } from "expo-localization";

import { shareProgramPdf, type PaperSize, type ProgramPdf } from "./generated";

/** The regions whose default paper size in the Unicode CLDR is US Letter. */
const LETTER_REGION_CODES = [
  "BZ",
  "CA",
  "CL",
  "CO",
  "CR",
  "GT",
  "MX",
  "NI",
  "PA",
  "PH",
  "PR",
  "SV",
  "US",
  "VE",
];

interface SharePdfVariables {
  programId: string;
  /** Reusing the id in a retry prevents a duplicate message. */
  messageId: string;
}

function getPaperSize(): PaperSize {
  return LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? "") ? "letter" : "a4";
}

export function useSharePdfMutation(): UseMutationResult<ProgramPdf, Error, SharePdfVariables> {
  return useMutation({
    mutationFn: async ({ programId, messageId }) =>
      (
        await shareProgramPdf({
          path: { id: programId },
          body: { id: messageId, paperSize: getPaperSize() },
        })
      ).data,
  });
}
