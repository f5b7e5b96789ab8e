import type { Page } from "@playwright/test";

import { PASSWORD } from "./users";

export async function submitCredentials(
  page: Page,
  buttonName: string,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: buttonName, exact: true }).click();
}

/** Types the code of the latest mail once the code field shows. */
export async function enterMailedCode(page: Page, apiUrl: string): Promise<void> {
  const codeField = page.getByRole("textbox", { name: "Code" });
  await codeField.waitFor();
  const mails: { subject: string }[] = await (await page.request.get(`${apiUrl}/testing/mails`)).json();
  await codeField.fill(mails.at(-1)?.subject.match(/\d{6}/)?.[0] ?? "");
}
