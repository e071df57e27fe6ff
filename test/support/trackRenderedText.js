import { screen } from '@testing-library/react-native';

const listTextProps = () =>
  screen.UNSAFE_root.findAll(node => node.type === 'Text').map(
    node => node.props,
  );

/**
 * Returns a function that lists the content of each Text rendered since this call.
 * React gives an element a new props object each time it renders.
 */
export function trackRenderedText() {
  const initialProps = new Set(listTextProps());
  return () =>
    listTextProps()
      .filter(props => !initialProps.has(props))
      .map(props => props.children);
}
