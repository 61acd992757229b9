import { matchesCrisisWording } from '@steady/domain/crisis-wording';
import type { Language } from '@steady/domain/fields';
import type {
  AssistantReply,
  AssistantRequest,
  AssistantService,
} from '@steady/server/assistant/assistant-service';
import { loadCatalog, type Catalog } from './catalog';
import { parseTypedList } from './parse-typed-list';
import { buildEntryReply, buildListReply, buildPhotoReply, continueThread } from './replies';

type Catalogs = Record<Language, Catalog>;

function answerText(catalogs: Catalogs, request: AssistantRequest): AssistantReply {
  const { text, language, channel, history } = request;
  const ownCatalog = catalogs[language];
  const otherCatalog = catalogs[language === 'en' ? 'es' : 'en'];
  // A call has one voice, which cannot speak the other language.
  const candidates = channel === 'call' ? [ownCatalog] : [ownCatalog, otherCatalog];
  const { phrases } = ownCatalog;

  const list = parseTypedList(text);
  if (list.steps.length > 0) return buildListReply(ownCatalog, phrases.listSteps, list);

  const threadCatalog = candidates.find((catalog) => catalog.language === history.at(-1)?.language);
  const followUp = threadCatalog && continueThread(threadCatalog, request);
  if (followUp) return { ...followUp, language: threadCatalog.language };

  const [best] = candidates
    .map((catalog) => ({ catalog, score: 0, ...catalog.findBestMatch(text) }))
    .sort((first, second) => second.score - first.score);
  if (best?.entry) return buildEntryReply(best.catalog, best.entry);
  return { text: phrases.notUnderstood, suggestions: phrases.starterSuggestions };
}

/** A rule-based assistant. It holds no state: the thread of a conversation is in the history. */
export function createLocalAssistant(): AssistantService {
  let catalogs: Catalogs | undefined;
  return {
    async createReply(request) {
      catalogs ??= { en: loadCatalog('en'), es: loadCatalog('es') };
      const { text, language, photo, signal } = request;
      if (matchesCrisisWording(text)) {
        return { text: catalogs[language].phrases.crisis, actions: [{ kind: 'crisis' }] };
      }
      if (photo) return buildPhotoReply(catalogs[language], photo.bytes, signal);
      return answerText(catalogs, request);
    },
  };
}
