export type AssistantService = object;
