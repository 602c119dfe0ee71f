/** Only a browser can open the app twice. */
export { Fragment as ActiveTabGate } from "react";
