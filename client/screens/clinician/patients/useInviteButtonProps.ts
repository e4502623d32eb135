import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../../api/errorMessages";
import { useCreateInviteMutation } from "../../../api/invites";
import type { ButtonProps } from "../../../components/Button";
import { useToast } from "../../../hooks/useToast";

/** Props for a button that creates an invite and opens its code. */
export function useInviteButtonProps(): Pick<ButtonProps, "label" | "icon" | "busy" | "onPress"> {
  const { t } = useTranslation("patients");
  const navigation = useNavigation();
  const showToast = useToast();
  const createInvite = useCreateInviteMutation();
  return {
    label: t("invitePatient"),
    icon: "user-plus",
    busy: createInvite.isPending,
    onPress: () =>
      createInvite.mutate(undefined, {
        onSuccess: ({ code }) => {
          // The error of an earlier attempt would cover the code's screen.
          showToast(null);
          navigation.navigate("InvitePatient", { code });
        },
        onError: (error) =>
          showToast({ message: getErrorMessage(error, t("invite.createFailed")), tone: "error" }),
      }),
  };
}
