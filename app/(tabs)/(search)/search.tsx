import { getDeferredScreen } from "@/components/navigation/deferred-screen";

export default getDeferredScreen("SearchScreen");
