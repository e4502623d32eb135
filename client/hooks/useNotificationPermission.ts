import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { NotificationPermission } from "../services/types";
import { useServices } from "./useServices";

const PERMISSION_KEY = ["notificationPermission"];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

/** The permission is read again on foreground, since the user may change it in system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always",
    staleTime: Infinity,
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (answer) => queryClient.setQueryData(PERMISSION_KEY, answer),
  });
  return { permission, requestPermission: () => mutate() };
}
