import type { AssistantService } from '@steady/server/assistant/assistant-service';

export function createLocalAssistant(): AssistantService {
  return {};
}
