import { View } from 'react-native';

/**
 * A live region: the browser reads out the children themselves.
 * @param {import('react-native').ViewProps & {text: string}} props
 */
export function Announced({ text, ...props }) {
  return <View role="alert" {...props} />;
}
