async function download({ name, base64 }) {
  const link = document.createElement('a');
  link.href = `data:application/pdf;base64,${base64}`;
  link.download = name;
  link.click();
}

export const clipboard = { copy: text => navigator.clipboard.writeText(text) };

/** Shared text goes to the clipboard, and a shared or printed PDF is downloaded. */
export const share = {
  text: clipboard.copy,
  pdf: download,
  print: download,
};
