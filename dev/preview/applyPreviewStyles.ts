const PREVIEW_STYLES = `
  input { text-overflow: ellipsis; }
  textarea { field-sizing: content; }
  textarea::placeholder { unicode-bidi: plaintext; }
  div:has(> input[role='switch']) > div:first-child {
    inset: -2px; width: auto; height: auto; border-radius: 12px !important;
  }
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: #fff !important; }
  div:has(> input[role='switch']:disabled) { opacity: 0.5; }
`;

/** Draws text inputs and switches as iOS does, where react-native-web differs. */
export function applyPreviewStyles(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_STYLES }),
  );
}
