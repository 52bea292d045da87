/** A browser has no home screen, so the widgets' cards only go to its storage. */
export async function storeForWidgets(json: string) {
  localStorage.setItem('widgets', json);
}
