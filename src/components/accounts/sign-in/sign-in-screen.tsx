import { useCanDismiss } from "expo-router";
import type { ComponentType } from "react";

import { CodeStep } from "@/components/accounts/sign-in/code-step";
import { PasswordStep } from "@/components/accounts/sign-in/password-step";
import { ResetRequestStep } from "@/components/accounts/sign-in/reset-request-step";
import { SignInLayout } from "@/components/accounts/sign-in/sign-in-layout";
import { SignUpStep } from "@/components/accounts/sign-in/sign-up-step";
import { useSignInFlow, type SignInFlow, type SignInStep } from "@/hooks/accounts/use-sign-in-flow";
import { navigateBack } from "@/utils/navigation";

const stepComponents: Record<SignInStep, ComponentType<SignInFlow>> = {
  password: PasswordStep,
  signUp: SignUpStep,
  code: CodeStep,
  resetRequest: ResetRequestStep,
  resetCode: CodeStep,
};

export function SignInScreen() {
  const flow = useSignInFlow();
  const leaveRoute = useCanDismiss() ? navigateBack : undefined;
  const Step = stepComponents[flow.step];
  return (
    <SignInLayout onBack={flow.step === "password" ? leaveRoute : () => flow.openStep("password", flow.email)}>
      <Step {...flow} />
    </SignInLayout>
  );
}
