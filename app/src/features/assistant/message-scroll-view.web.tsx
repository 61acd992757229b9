import { Component } from 'react';
import { FormScrollView } from '../../ui/form-scroll-view';
import type { MessageScrollViewProps } from './message-scroll-view';

/**
 * react-native-web ignores `maintainVisibleContentPosition`. This is a class because no hook reads
 * the layout just before an update.
 */
export class MessageScrollView extends Component<MessageScrollViewProps> {
  private getElement(): HTMLElement {
    return this.props.scrollRef.current?.getScrollableNode() as HTMLElement;
  }

  override getSnapshotBeforeUpdate({ pageCount }: MessageScrollViewProps): number | null {
    if (this.props.pageCount <= pageCount) return null;
    const { scrollHeight, scrollTop } = this.getElement();
    return scrollHeight - scrollTop;
  }

  override componentDidUpdate(
    _props: unknown,
    _state: unknown,
    distanceToEnd: number | null,
  ): void {
    if (distanceToEnd === null) return;
    const element = this.getElement();
    element.scrollTop = element.scrollHeight - distanceToEnd;
  }

  override render() {
    const { scrollRef, contentContainerStyle, children } = this.props;
    return (
      <FormScrollView ref={scrollRef} contentContainerStyle={contentContainerStyle}>
        {children}
      </FormScrollView>
    );
  }
}
