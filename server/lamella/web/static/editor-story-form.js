// The story form of the editors' tool: live preview, cover upload, and a save that leaves the page only on success.

const PREVIEW_DELAY_MS = 250;
/** The statuses with which the server renders the form again. */
const REJECTED_FORM_STATUSES = [403, 422];

const form = document.getElementById("story-form");
const fields = form.elements;
const coverFileInput = document.getElementById("cover-file");
const removeCoverButton = document.getElementById("remove-cover");
let hasUnsavedChanges = false;
let previewTimer;

/** Resolves to the response, or to null if the request failed or was redirected to Sign in. */
async function postField(path, name, value) {
  const body = new FormData();
  body.append("csrf_token", fields.csrf_token.value);
  body.append(name, value);
  const response = await fetch(path, { method: "POST", body, redirect: "error" }).catch(() => null);
  return response?.ok ? response : null;
}

function setIsPending(isPending) {
  for (const control of [...fields.intent, coverFileInput]) control.disabled = isPending;
}

async function refreshBodyPreview() {
  const source = fields.body.value;
  const html = await (await postField("/editor/preview", "body", source))?.text();
  // The server escapes the HTML in `source`. A late response must not replace the preview of newer text.
  if (html !== undefined && source === fields.body.value) document.getElementById("preview-body").innerHTML = html;
}

function setCoverUrl(url) {
  const image = document.getElementById("preview-cover");
  fields.cover_url.value = url;
  image.src = url;
  image.hidden = url === "";
  removeCoverButton.hidden = url === "";
  hasUnsavedChanges = true;
}

async function uploadCover() {
  const [file] = coverFileInput.files;
  if (!file) return;
  setIsPending(true);
  const response = await postField("/editor/covers", "file", file);
  if (response) setCoverUrl((await response.json()).url);
  else coverFileInput.value = "";
  document.getElementById("cover_url-error").textContent = response
    ? ""
    : "The cover wasn’t uploaded. Use a JPEG, PNG or HEIC of up to 10 MB, and check that you are still signed in.";
  setIsPending(false);
}

async function showSaveFailure(response) {
  if (!REJECTED_FORM_STATUSES.includes(response?.status)) {
    const notice = document.getElementById("unreachable-notice").content.cloneNode(true);
    document.getElementById("notices").replaceChildren(notice);
    return;
  }
  const rejectedPage = new DOMParser().parseFromString(await response.text(), "text/html");
  for (const element of rejectedPage.querySelectorAll("[data-feedback]")) {
    document.getElementById(element.id).replaceWith(element);
  }
  form.querySelector(".field:has(.field-error:not(:empty)) :is(input, textarea)")?.focus();
}

async function saveStory(event) {
  event.preventDefault();
  const body = new FormData(form, event.submitter);
  setIsPending(true);
  const response = await fetch(form.action, { method: "POST", body }).catch(() => null);
  if (response?.ok) {
    hasUnsavedChanges = false;
    location.replace(response.url);
    return;
  }
  setIsPending(false);
  await showSaveFailure(response);
}

form.addEventListener("submit", saveStory);
form.addEventListener("input", () => {
  hasUnsavedChanges = true;
  document.getElementById("preview-title").textContent = fields.title.value;
  document.getElementById("preview-summary").textContent = fields.summary.value;
  form.querySelector("#notices [role=status]")?.remove();
});
fields.body.addEventListener("input", () => {
  clearTimeout(previewTimer);
  previewTimer = setTimeout(refreshBodyPreview, PREVIEW_DELAY_MS);
});
coverFileInput.addEventListener("change", uploadCover);
removeCoverButton.addEventListener("click", () => {
  coverFileInput.value = "";
  setCoverUrl("");
});
document.getElementById("delete-form").addEventListener("submit", (event) => {
  if (confirm("Delete this draft? Its text will be lost.")) hasUnsavedChanges = false;
  else event.preventDefault();
});
window.addEventListener("beforeunload", (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});
