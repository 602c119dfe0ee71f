import Animated from "react-native-reanimated";
import { Path } from "react-native-svg";

export const AnimatedPath = Animated.createAnimatedComponent(Path);
