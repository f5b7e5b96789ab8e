import type { ReactNode } from "react";

import type { DateOrder, DateQuestion } from "@/api/schema";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { IconCircle } from "@/components/ui/icon-circle";
import { HStack, VStack } from "@/components/ui/stack";
import { useSpeciesList } from "@/hooks/catalog/use-catalog";
import { t } from "@/i18n";
import { formatDate } from "@/utils/date-text";

interface QuestionCardProps {
  title: string;
  hint: string;
  isAnswered: boolean;
  children: ReactNode;
}

interface AnswerProps<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

function QuestionCard({ title, hint, isAnswered, children }: QuestionCardProps) {
  return (
    <Card>
      <VStack gap="md">
        <HStack gap="md">
          <IconCircle icon={isAnswered ? "checkmark" : "help"} tone={isAnswered ? "brand" : "accent"} size={34} />
          <VStack isFlexible>
            <AppText role="heading" variant="cardTitle">
              {title}
            </AppText>
            <AppText variant="caption" color="mutedForeground">
              {hint}
            </AppText>
          </VStack>
        </HStack>
        <ChipGroup role="radiogroup" aria-label={title}>
          {children}
        </ChipGroup>
      </VStack>
    </Card>
  );
}

export function DateOrderQuestion({ question, value, onChange }: AnswerProps<DateOrder> & { question: DateQuestion }) {
  return (
    <QuestionCard
      title={t("spreadsheets.questions.dateOrder", { text: question.text })}
      hint={t("spreadsheets.questions.dateOrderHint")}
      isAnswered={value !== null}
    >
      {question.readings.map(({ order, date }) => (
        <Chip
          key={order}
          role="radio"
          label={formatDate(date)}
          detail={t(`spreadsheets.questions.orders.${order}`)}
          isSelected={order === value}
          onPress={() => onChange(order)}
        />
      ))}
    </QuestionCard>
  );
}

export function SpeciesQuestion({ value, onChange }: AnswerProps<string>) {
  const speciesList = useSpeciesList();
  return (
    <QuestionCard
      title={t("spreadsheets.questions.species")}
      hint={t("spreadsheets.questions.speciesHint")}
      isAnswered={value !== null}
    >
      {speciesList.map(({ id, shortName }) => (
        <Chip key={id} role="radio" label={shortName} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
    </QuestionCard>
  );
}
