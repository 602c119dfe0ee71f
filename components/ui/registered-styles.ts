import { StyleSheet, type TextStyle } from "react-native";

/** On the web a registered style is a CSS class, whereas an inline one is compiled at each render. */
export function memoizeStyle<Key, Style extends TextStyle>(createStyle: (key: Key) => Style) {
  const stylesByKey = new Map<Key, Style>();
  return (key: Key): Style => {
    const style = stylesByKey.get(key) ?? StyleSheet.create({ style: createStyle(key) }).style;
    stylesByKey.set(key, style);
    return style;
  };
}

export const getColorStyle = memoizeStyle((color: string) => ({ color }));
export const getBackgroundStyle = memoizeStyle((backgroundColor: string) => ({ backgroundColor }));
