import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useConversationsQuery, useMessagesQuery } from "../../api/messages";
import { EmptyState } from "../../components/EmptyState";
import { IconButton } from "../../components/IconButton";
import { QueryState } from "../../components/QueryState";
import { RefreshFailedBanner } from "../../components/RefreshFailedBanner";
import { Screen } from "../../components/Screen";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useIsOnline } from "../../hooks/useIsOnline";
import { hasErrorCode } from "../../lib/apiError";
import type { StackScreenProps } from "../../navigation/routes";
import { Chat } from "./thread/Chat";
import { ThreadSkeleton } from "./thread/ThreadSkeleton";

export function ThreadScreen({ navigation, route }: StackScreenProps<"Thread">): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation(["messages", "common"]);
  const { role } = useCurrentUser();
  const messagesQuery = useMessagesQuery(conversationId);
  // The cached list may be older than the link.
  const { data: conversations } = useConversationsQuery({ refetchOnMount: "always" });
  const conversation = conversations?.find(({ id }) => id === conversationId);
  const participantName = conversation
    ? (conversation.participantName ?? t("formerClinician"))
    : t("title");
  const patientId = role === "clinician" ? conversation?.participantId : undefined;
  const isClosed = hasErrorCode(messagesQuery.error, "not_found");
  const isOutdated = useIsOnline() && messagesQuery.isRefetchError && !isClosed;

  return (
    <Screen
      title={participantName}
      leading="back"
      trailing={
        patientId ? (
          <IconButton
            icon="user"
            accessibilityLabel={t("thread.viewPatient")}
            onPress={() => navigation.navigate("PatientDetail", { patientId }, { pop: true })}
          />
        ) : undefined
      }
      toolbar={isOutdated && <RefreshFailedBanner query={messagesQuery} />}
      scroll={false}
    >
      {isClosed ? (
        <EmptyState
          illustration="messages"
          title={t("thread.goneTitle")}
          message={t("thread.goneMessage")}
          action={{ label: t("common:actions.close"), onPress: navigation.goBack }}
        />
      ) : (
        <QueryState query={messagesQuery} skeleton={<ThreadSkeleton />} padded>
          {(messages) => (
            <Chat
              key={conversationId}
              conversationId={conversationId}
              participantName={participantName}
              isReadOnly={conversation?.status === "ended"}
              messages={messages}
              paging={messagesQuery}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}
