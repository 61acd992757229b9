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
import { selectEntry } from './select-entry';

type Catalogs = Record<Language, Catalog>;

/** The interface language, unless the message has more known words of the other one. */
function selectCatalog(catalogs: Catalogs, { text, language, channel }: AssistantRequest): Catalog {
  const own = catalogs[language];
  const other = catalogs[language === 'en' ? 'es' : 'en'];
  // A call has one voice, which cannot speak the other language.
  if (channel === 'call') return own;
  return other.countKnownWords(text) > own.countKnownWords(text) ? other : own;
}

async function answerRequest(
  catalogs: Catalogs,
  catalog: Catalog,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const { text, channel, photo, history, signal } = request;
  const { phrases } = catalog;
  if (matchesCrisisWording(text)) return { text: phrases.crisis, actions: [{ kind: 'crisis' }] };
  if (photo) return buildPhotoReply(catalog, photo.bytes, signal);

  const list = parseTypedList(text);
  if (list.steps.length > 0) return buildListReply(catalog, phrases.listSteps, list);

  // A follow-up such as "2" or "no" belongs to the language of the answer before it.
  const language = (channel === 'chat' && history.at(-1)?.language) || catalog.language;
  const followUp = continueThread(catalogs[language], request);
  if (followUp) return { ...followUp, language };

  const entry = selectEntry(catalog, text);
  if (entry) return buildEntryReply(catalog, entry);
  return { text: phrases.notUnderstood, suggestions: phrases.starterSuggestions };
}

/** A rule-based assistant. It holds no state: the thread of a conversation is in the history. */
export function createLocalAssistant(): AssistantService {
  let catalogs: Catalogs | undefined;
  return {
    async createReply(request) {
      catalogs ??= { en: loadCatalog('en'), es: loadCatalog('es') };
      const catalog = selectCatalog(catalogs, request);
      return { language: catalog.language, ...(await answerRequest(catalogs, catalog, request)) };
    },
  };
}
