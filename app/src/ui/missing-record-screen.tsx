import type { Read } from '../data/queries/read';
import { EmptyState } from './empty-state';
import { ReadView } from './read-view';
import { Screen } from './screen';

interface MissingRecordScreenProps {
  title: string;
  kind?: 'page' | 'focus';
  read: Read<unknown>;
  /** Shown once `read` is ready, which means that the record does not exist. */
  emptyState: { title: string; text: string };
}

/** Replaces the screen of one record while it is loading, failed, not shared or deleted. */
export function MissingRecordScreen({ title, kind, read, emptyState }: MissingRecordScreenProps) {
  return (
    <Screen title={title} kind={kind}>
      <ReadView read={read}>{() => <EmptyState {...emptyState} />}</ReadView>
    </Screen>
  );
}
