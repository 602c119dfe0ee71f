export { GestureDetector as GestureArea } from "react-native-gesture-handler";
