// Measures the insets inside the tab: iOS draws its tab bar over the content, and Android below it.
export { SafeAreaProvider as TabScene } from "react-native-safe-area-context";
