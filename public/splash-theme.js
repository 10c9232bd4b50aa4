// Runs before the first paint, so that a chosen theme never opens with a flash of the other.
document.documentElement.dataset.theme =
  JSON.parse(localStorage.getItem('preferences'))?.state.theme ?? 'system';
