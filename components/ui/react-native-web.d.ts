declare module "react-native-web" {
  /** Like React's `createElement`, but takes React Native's style and accessibility props. */
  export function unstable_createElement(tagName: string, props: object): React.ReactElement;
}
