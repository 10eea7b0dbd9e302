/** Replaces the text that the page shows until the app mounts. */
export function showMessage(text: string): void {
  document.querySelector('.message')?.replaceChildren(text);
}
