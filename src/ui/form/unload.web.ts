/** Has the browser ask before the tab is closed or reloaded. Returns a function that stops it. */
export function askBeforeUnload() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
