import { act, screen } from '@testing-library/react-native';

type Instance = typeof screen.UNSAFE_root;

/** A component that renders gives its children new props, so this returns the topmost components that did. */
export function listRenderedComponents(runAction: () => void): string[] {
  const previousProps = new Map(
    screen.UNSAFE_root.findAll(() => true).map((node: Instance) => [node, node.props]),
  );
  act(runAction);
  const findRendered = (node: Instance): string[] =>
    node.children.flatMap((child: Instance | string) => {
      if (typeof child === 'string') return [];
      return previousProps.get(child) === child.props ? findRendered(child) : [node.type.name];
    });
  return findRendered(screen.UNSAFE_root);
}
