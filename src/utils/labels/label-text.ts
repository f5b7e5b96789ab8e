import { t } from "@/i18n";
import { formatMorphTitle } from "@/utils/animal-text";
import { formatMorphList, getAnimalName } from "@/utils/breeding/record-text";
import type { BreedingRecords, LocalAnimal } from "@/utils/breeding/record-types";
import { formatDate } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";
import type { LinkedEgg } from "@/utils/season/season-index";
import { formatHatchlingName, formatPairName } from "@/utils/season/season-text";

/** In characters of up to 4 bytes. File systems allow 255 bytes. */
const MAX_FILE_NAME_LENGTH = 40;

export interface LabelText {
  /** The content of the QR code. */
  url: string;
  name: string;
  morphs: string;
  facts: string;
  parents: string;
}

function buildLabelUrl(linkOrigin: string, recordId: string): string {
  return `${linkOrigin}/a/${recordId}`;
}

function formatCross(male: string | null | undefined, female: string | null | undefined): string {
  if (!male && !female) return t("labels.content.unknownParents");
  const unknownParent = t("labels.content.unknownParent");
  return t("season.pairName", { male: male ?? unknownParent, female: female ?? unknownParent });
}

export function describeAnimalLabel(animal: LocalAnimal, records: BreedingRecords, linkOrigin: string): LabelText {
  const { id, name, morphs, sex, hatchDate, sireId, damId } = animal;
  return {
    url: buildLabelUrl(linkOrigin, id),
    name,
    morphs: formatMorphList(morphs),
    facts: joinWithDots(
      t(`catalog.sex.${sex}`),
      hatchDate && t("labels.content.hatched", { date: formatDate(hatchDate) }),
    ),
    parents: formatCross(
      sireId ? getAnimalName(records, sireId) : animal.externalSire,
      damId ? getAnimalName(records, damId) : animal.externalDam,
    ),
  };
}

/** An egg has no morph or sex yet, so its label has its parents' morphs and its dates. */
export function describeEggLabel(egg: LinkedEgg, linkOrigin: string): LabelText {
  const { pairing, laidOn } = egg.clutch;
  const { male, female } = pairing;
  const hatchText = egg.hatchedOn
    ? t("labels.content.hatched", { date: formatDate(egg.hatchedOn, "short") })
    : t("labels.content.due", { date: formatDate(egg.expectedHatch, "short") });
  return {
    url: buildLabelUrl(linkOrigin, egg.id),
    name: formatHatchlingName(egg),
    morphs: formatCross(male && formatMorphTitle(male.morphs), female && formatMorphTitle(female.morphs)),
    facts: joinWithDots(t("labels.content.laid", { date: formatDate(laidOn) }), hatchText),
    parents: formatPairName(pairing),
  };
}

/** Replaces the characters of the label's name that a file system or a file URI reserves. */
export function formatImageFileName({ name }: LabelText): string {
  const shortName = [...name].slice(0, MAX_FILE_NAME_LENGTH).join("");
  return `label-${shortName.replace(/[\s"#%*./:<>?[\\\]^`{|}]+/g, "-")}.png`;
}
