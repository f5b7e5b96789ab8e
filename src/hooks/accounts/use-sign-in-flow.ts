import { useState } from "react";

import { useAndroidBackButton } from "@/hooks/use-android-back-button";

export type SignInStep = "password" | "signUp" | "code" | "resetRequest" | "resetCode";

export interface SignInFlow {
  step: SignInStep;
  /** The address typed so far, which the next step starts with. */
  email: string;
  openStep: (step: SignInStep, email: string) => void;
}

/** The steps are state and not routes, because Sign in stands in for the route that the user is going to. */
export function useSignInFlow(): SignInFlow {
  const [step, setStep] = useState<SignInStep>("password");
  const [email, setEmail] = useState("");

  useAndroidBackButton(step !== "password", () => setStep("password"));

  function openStep(nextStep: SignInStep, typedEmail: string): void {
    setStep(nextStep);
    setEmail(typedEmail);
  }

  return { step, email, openStep };
}
