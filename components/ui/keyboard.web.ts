// A browser scrolls the focused field into view itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardAwareScrollView } from "react-native";
