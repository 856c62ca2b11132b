/** A browser's tabs share one storage, and each would otherwise write over the others' work. */
export function onChangeInOtherTab(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === key) listener();
  });
}
