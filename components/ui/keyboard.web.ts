// A browser scrolls the focused field into view itself.
export { ScrollView as KeyboardAwareScrollView } from "react-native";
