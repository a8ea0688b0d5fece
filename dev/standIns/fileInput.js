/** Opens the browser's file chooser. Resolves to the chosen Files, or to [] when cancelled. */
export const chooseFiles = ({ accept = '', maxCount = 1 }) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxCount > 1,
      hidden: true,
    });
    const resolveFiles = () => {
      resolve([...input.files].slice(0, maxCount));
      input.remove();
    };

    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    document.body.append(input);
    input.click();
  });
