function downloadFile({ name, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

const openPicker = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** Makes the files stand-in download what is shared, and pick with the browser's dialog. */
export function connectFiles(files) {
  files.state.setState({ openPicker });
  files.state.subscribe(({ sharedFiles }, previousState) => {
    if (sharedFiles !== previousState.sharedFiles) {
      sharedFiles.forEach(downloadFile);
    }
  });
}
