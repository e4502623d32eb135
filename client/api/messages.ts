import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useServices } from "../hooks/useServices";
import { isTransientError } from "../lib/apiError";
import type { FileService } from "../services/types";
import {
  type Conversation,
  listConversations,
  listMessages,
  type ListMessagesResponse,
  markConversationRead,
  type Message,
} from "./generated";
import { listPageItems, mapPageItems, PAGING_OPTIONS } from "./paging";

type MessagePages = InfiniteData<ListMessagesResponse>;

const MAX_READ_RETRY_COUNT = 5;

export const messageKeys = {
  conversations: ["conversations"] as const,
  thread: (conversationId: string) => ["messages", conversationId] as const,
};

export function useConversationsQuery(options?: {
  refetchOnMount: "always";
}): UseQueryResult<Conversation[]> {
  return useQuery({
    ...options,
    queryKey: messageKeys.conversations,
    queryFn: async ({ signal }) => (await listConversations({ signal })).data,
  });
}

/** The loaded messages of a conversation, newest first. */
export function useMessagesQuery(conversationId: string): UseInfiniteQueryResult<Message[]> {
  return useInfiniteQuery({
    queryKey: messageKeys.thread(conversationId),
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listMessages({ path: { id: conversationId }, query: { cursor }, signal })).data,
    ...PAGING_OPTIONS,
    select: listPageItems,
    // Socket events mark the cache fresh even when it has missed earlier messages.
    staleTime: 0,
  });
}

/** Fetches again even if a request is in flight, whose response may predate a socket event. */
export async function refetchConversations(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: messageKeys.conversations });
  await queryClient.invalidateQueries({ queryKey: messageKeys.conversations });
}

/** Applies `update` to each cached page of a thread, and restarts a fetch that would undo it. */
export async function updateThread(
  queryClient: QueryClient,
  conversationId: string,
  update: (messages: Message[], pageIndex: number) => Message[],
): Promise<void> {
  const queryKey = messageKeys.thread(conversationId);
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<MessagePages>(queryKey, (data) => data && mapPageItems(data, update));
  if (wasFetching) await queryClient.invalidateQueries({ queryKey });
}

/** Marks the conversation as read up to the message whose id is passed. */
export function useMarkReadMutation(
  conversationId: string,
): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId) =>
      markConversationRead({ path: { id: conversationId }, body: { messageId } }),
    networkMode: "online",
    retry: (failureCount, error) => failureCount < MAX_READ_RETRY_COUNT && isTransientError(error),
    onSuccess: () => refetchConversations(queryClient),
  });
}

/** Opens a PDF through the share sheet. It downloads once, so it opens offline afterwards. */
export function useOpenAttachmentMutation(): UseMutationResult<
  void,
  Error,
  { apiPath: string; fileName: string }
> {
  const { files } = useServices();
  return useMutation({
    async mutationFn({ apiPath, fileName }) {
      if ((await files.findUri(fileName)) === null) await files.download(apiPath, fileName);
      await files.share(fileName, { mimeType: "application/pdf" });
    },
  });
}

/** Removes every downloaded PDF, since a file's name does not identify its conversation. */
export async function removeStoredAttachments(files: FileService): Promise<void> {
  const fileNames = (await files.listNames()).filter((name) => name.endsWith(".pdf"));
  await Promise.all(fileNames.map((name) => files.remove(name)));
}
