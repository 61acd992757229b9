import type * as en from '../en/assistant';
import type { Translation } from '../translation';

export const assistant: Translation<typeof en.assistant> = {};

export const assistantErrors: Translation<typeof en.assistantErrors> = {};
