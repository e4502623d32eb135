import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { updateCachedData } from "./cache";
import {
  deleteTemplate,
  listTemplates,
  saveTemplate,
  type SaveTemplateRequest,
  type Template,
} from "./generated";

const TEMPLATES_KEY = ["templates"] as const;

/** The clinician's own templates and the built-in ones. */
export function useTemplatesQuery(): UseQueryResult<Template[]> {
  return useQuery({
    queryKey: TEMPLATES_KEY,
    queryFn: async ({ signal }) => (await listTemplates({ signal })).data,
  });
}

export function useSaveTemplateMutation(
  templateId: string,
): UseMutationResult<Template, Error, SaveTemplateRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await saveTemplate({ path: { id: templateId }, body })).data,
    onSuccess: (template) =>
      updateCachedData<Template[]>(queryClient, TEMPLATES_KEY, (templates) => [
        template,
        ...templates.filter(({ id }) => id !== template.id),
      ]),
  });
}

export function useDeleteTemplateMutation(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (templateId) => deleteTemplate({ path: { id: templateId } }),
    onSuccess: (_response, templateId) =>
      updateCachedData<Template[]>(queryClient, TEMPLATES_KEY, (templates) =>
        templates.filter(({ id }) => id !== templateId),
      ),
  });
}
