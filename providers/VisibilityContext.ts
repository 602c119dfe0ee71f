import { createContext } from "react";

/** False inside a view that is laid out but not shown yet. */
export const VisibilityContext = createContext(true);
