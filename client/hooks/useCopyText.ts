import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { useToast } from "./useToast";

/** Returns a function that copies `text` to the clipboard and reports the outcome in a toast. */
export function useCopyText(): (text: string, successMessage: string) => void {
  const { t } = useTranslation("common");
  const showToast = useToast();
  const showFailure = (): void => showToast({ message: t("copyFailed"), tone: "error" });
  return (text, successMessage) => {
    setStringAsync(text).then(
      (isCopied) =>
        isCopied ? showToast({ message: successMessage, tone: "success" }) : showFailure(),
      showFailure,
    );
  };
}
