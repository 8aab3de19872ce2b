/** Prints from a frame that may run no script, and goes with the first click after the dialog. */
export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    hidden: true,
    sandbox: 'allow-modals allow-same-origin',
  });
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  document.addEventListener('click', () => frame.remove(), { once: true, capture: true });
  frame.contentWindow?.print();
}
