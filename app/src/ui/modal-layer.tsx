import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createObservable } from '../data/observable';

const createModalQueue = () => createObservable<string[]>([]);
/** The ids of the open modals that share a parent, oldest first. */
const ModalQueueContext = createContext(createModalQueue());

/** iOS refuses to present a second modal beside the first, and never retries. So the second waits. */
function useIsFirstInQueue(isQueued: boolean): boolean {
  const id = useId();
  const queue = use(ModalQueueContext);
  useLayoutEffect(() => {
    if (!isQueued) return;
    queue.set([...queue.get(), id]);
    return () => queue.set(queue.get().filter((queuedId) => queuedId !== id));
  }, [queue, id, isQueued]);
  const firstId = useSyncExternalStore(queue.subscribe, () => queue.get()[0] ?? id);
  return isQueued && firstId === id;
}

interface ModalLayerProps {
  label: string;
  backgroundColor: string;
  /** Called by Android's back button, VoiceOver's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the window while it is mounted. `children` must keep clear of the bottom inset. */
export function ModalLayer({ label, backgroundColor, onClose, children }: ModalLayerProps) {
  const { top, left, right } = useSafeAreaInsets();
  const [nestedQueue] = useState(createModalQueue);
  // A notification or a link can open another screen, which the modal must not cover.
  const isVisible = useIsFirstInQueue(useIsFocused());
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // The default forces an iPhone into portrait.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor }}>
        <View
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
        >
          <ModalQueueContext value={nestedQueue}>{children}</ModalQueueContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
