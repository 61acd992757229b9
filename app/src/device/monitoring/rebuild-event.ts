import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { getErrorCode } from '@steady/domain/api/errors';

const ERROR_TYPE = /^[A-Za-z]{0,30}Error$/;
const BUNDLE_NAME = /(?:[\w-]+-[0-9a-f]{32}\.js|main\.jsbundle|index\.android\.bundle)$/;

/** A line of an error's message can be parsed as a frame, so only frames in our bundles are kept. */
function rebuildFrame({ filename = '', lineno, colno }: StackFrame): StackFrame[] {
  const [bundleName] = BUNDLE_NAME.exec(filename) ?? [];
  return bundleName ? [{ filename: `app:///${bundleName}`, lineno, colno }] : [];
}

function rebuildException({ type = '', stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    stacktrace: { frames: stacktrace?.frames?.flatMap(rebuildFrame) },
  };
}

/** Builds a new event from allowed fields. Messages, URLs and breadcrumbs can hold health text. */
export function rebuildEvent(event: ErrorEvent, error: unknown, os: string): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    release: event.release,
    platform: 'javascript',
    tags: { os, code: getErrorCode(error) },
    exception: { values: event.exception?.values?.map(rebuildException) },
  };
}
