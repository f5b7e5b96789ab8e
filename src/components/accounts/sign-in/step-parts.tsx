import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button, type ButtonAction } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { HStack, VStack } from "@/components/ui/stack";
import { TextButton } from "@/components/ui/text-button";
import { spacingScale } from "@/constants/layout";
import type { FormSubmission } from "@/hooks/forms/use-submit-form";

export function StepHeading({ title, message }: { title: string; message?: string }) {
  return (
    <VStack gap="sm" style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {message ? <AppText color="mutedForeground">{message}</AppText> : null}
    </VStack>
  );
}

export function StepSubmitButton({ label, submission }: { label: string; submission: FormSubmission }) {
  return (
    <VStack gap="md" style={styles.submit}>
      {submission.errorText !== null && <Notice tone="destructive" text={submission.errorText} />}
      <Button label={label} isPending={submission.isSaving} onPress={submission.submitForm} />
    </VStack>
  );
}

/** A question with the link that answers it: "New here? Create an account". */
export function StepLink({ question, ...action }: ButtonAction & { question: string }) {
  return (
    <HStack justify="center" style={styles.link}>
      <AppText variant="control" color="mutedForeground">
        {question}
      </AppText>
      <TextButton {...action} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacingScale.xs },
  submit: { marginTop: spacingScale.xs },
  link: { flexWrap: "wrap", columnGap: spacingScale.xs },
});
