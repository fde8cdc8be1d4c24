/** Shows what the phone would show in a system dialog. Resolves to the index of the button pressed. */
export function showDialog(
  title: string,
  message: string,
  buttonLabels: readonly string[],
): Promise<number> {
  const dialog = Object.assign(document.createElement('dialog'), {
    role: 'alertdialog',
    ariaLabel: title,
  });
  dialog.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: message }),
    ...buttonLabels.map((textContent, index) =>
      Object.assign(document.createElement('button'), {
        textContent,
        onclick: () => dialog.close(String(index)),
      }),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === '' ? -1 : Number(dialog.returnValue));
    };
  });
}

export async function showMessage(title: string, message: string): Promise<void> {
  await showDialog(title, message, ['OK']);
}
