import { useFocusEffect } from "expo-router";

import { navigateBack } from "@/utils/navigation";

/** AccountGate shows Sign in in place of this route, so it renders only once the user has signed in. */
export default function SignInRoute() {
  useFocusEffect(navigateBack);
  return null;
}
