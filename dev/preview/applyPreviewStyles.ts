const PREVIEW_STYLES = `
  input { text-overflow: ellipsis; }
  textarea { field-sizing: content; }
  textarea::placeholder { unicode-bidi: plaintext; }
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: #fff !important; }
  div:has(> input[role='switch']:disabled) { opacity: 0.5; }
`;

/** Draws text inputs and a switch's thumb as iOS does, where react-native-web differs. */
export function applyPreviewStyles(): void {
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: PREVIEW_STYLES }),
  );
}
