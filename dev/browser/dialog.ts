import { colorTokens } from "@/constants/colors";
import { t } from "@/i18n";
import type { Confirmation } from "@/services/types";

const COLOR_NAMES = [
  "card",
  "foreground",
  "mutedForeground",
  "brand",
  "brandForeground",
  "destructive",
  "destructiveTint",
] as const;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Stands in for Alert.alert, which does nothing in a browser. */
export function confirmWithDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: Confirmation): Promise<boolean> {
  const dialog = createElement("dialog", { className: "confirm-dialog", role: "alertdialog", ariaLabel: title });
  for (const name of COLOR_NAMES) {
    dialog.style.setProperty(`--${name}`, `light-dark(${colorTokens.light[name]}, ${colorTokens.dark[name]})`);
  }
  dialog.append(
    createElement("h2", { textContent: title }),
    createElement("p", { textContent: message }),
    createElement("button", {
      textContent: confirmLabel,
      className: isDestructive ? "destructive" : "primary",
      onclick: () => dialog.close("confirmed"),
    }),
    createElement("button", { textContent: cancelLabel ?? t("common.cancel"), onclick: () => dialog.close() }),
  );
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "confirmed");
    };
  });
}
