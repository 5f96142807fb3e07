/** Calls `listener` when another tab changes the small value that is stored under `name`. */
export function onChangedElsewhere(name, listener) {
  window.addEventListener('storage', ({ key }) => {
    if (key === name || key === null) listener();
  });
}
