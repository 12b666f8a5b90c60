import { createStubObject } from './stub-object';
import { SAFE_AREA, type ShadowNode } from './native-modules';

interface Fiber {
  memoizedProps: { onInsetsChange(event: object): void };
}

interface RendererCallbacks {
  onText(text: string): void;
  onCommit(): void;
}

/** Stands in for Fabric. */
export function createRenderer({ onText, onCommit }: RendererCallbacks): object {
  const cloneNode = (node: ShadowNode): ShadowNode => node;
  return createStubObject({
    createNode(
      _tag: number,
      viewName: string,
      _rootTag: number,
      props: { text?: string; flex?: number } | null,
      fiber: Fiber,
    ): ShadowNode {
      if (props?.text) onText(props.text);
      // The provider renders its children only after the native view has reported its insets.
      if (viewName === 'RNCSafeAreaProvider') {
        setTimeout(() => fiber.memoizedProps.onInsetsChange({ nativeEvent: SAFE_AREA }));
      }
      return { fillsScreen: props?.flex === 1 };
    },
    cloneNodeWithNewChildren: cloneNode,
    cloneNodeWithNewChildrenAndProps: cloneNode,
    cloneNodeWithNewProps: cloneNode,
    completeRoot: onCommit,
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_getCurrentEventPriority: () => 0,
  });
}
