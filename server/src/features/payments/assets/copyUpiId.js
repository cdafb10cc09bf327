/* global document */

const copyButton = document.getElementById('copy-button');
const upiIdElement = document.getElementById('upi-id');

// navigator.clipboard is undefined on plain http, and execCommand is not.
copyButton.addEventListener('click', () => {
  document.getSelection().selectAllChildren(upiIdElement);
  if (document.execCommand('copy')) copyButton.textContent = 'Copied';
});
