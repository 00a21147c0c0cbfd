import { useEffect, useRef } from 'react';

import { RichTextEditor as PhoneRichTextEditor } from '../../mobile/src/services/RichTextEditor';

/** The web build parses pasted HTML even without its normalizer, and would load the images. */
function pastePlainText(event) {
  ignoreEvent(event);
  document.execCommand('insertText', false, event.clipboardData.getData('text/plain'));
}

function ignoreEvent(event) {
  event.preventDefault();
  event.stopPropagation();
}

/** The phone's adapter on the library's web build, which has no accessibility props. */
export function RichTextEditor(props) {
  const { label } = props;
  const containerRef = useRef(null);

  useEffect(() => {
    const container = containerRef.current;
    function labelEditableElement() {
      const element = container.querySelector('[contenteditable]');
      element?.setAttribute('role', 'textbox');
      element?.setAttribute('aria-label', label);
    }
    const observer = new MutationObserver(labelEditableElement);
    observer.observe(container, { childList: true, subtree: true });
    labelEditableElement();
    return () => observer.disconnect();
  }, [label]);

  return (
    <div
      ref={containerRef}
      style={{ display: 'contents', fontFamily: 'Roboto, system-ui, sans-serif' }}
      onPasteCapture={pastePlainText}
      onDropCapture={ignoreEvent}
    >
      <PhoneRichTextEditor {...props} />
    </div>
  );
}
