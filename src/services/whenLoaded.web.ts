const loaded = new Promise((resolve) => document.addEventListener('DOMContentLoaded', resolve));

/** The script that opens the database runs first, while the page's others are still being compiled. */
export function whenLoaded(run: () => void): void {
  void loaded.then(run);
}
