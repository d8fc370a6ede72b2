/** Stands in for a sheet that the phone draws. Resolves to the label pressed, or '' if closed. */
export function showSystemDialog(
  title: string,
  message: string,
  labels: string[]
): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: title,
  });
  dialog.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: message }),
    ...labels.map((label) =>
      Object.assign(document.createElement('button'), {
        textContent: label,
        onclick: () => dialog.close(label),
      })
    )
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}
