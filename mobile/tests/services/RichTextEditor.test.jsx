import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { RichTextEditor } from '../../src/services/RichTextEditor';

const mockCommands = {
  setValue: jest.fn(),
  toggleBold: jest.fn(),
  toggleItalic: jest.fn(),
  toggleUnderline: jest.fn(),
  toggleUnorderedList: jest.fn(),
  toggleOrderedList: jest.fn(),
};

jest.mock('react-native-enriched-html', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    EnrichedTextInput({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View {...props} />;
    },
  };
});

function renderEditor(initialHtml) {
  const props = {
    ref: createRef(),
    label: 'Note text',
    onChangeHtml: jest.fn(),
    onChangeFormats: jest.fn(),
  };
  render(<RichTextEditor {...props} initialHtml={initialHtml} />);
  return props;
}

function getInput() {
  return screen.getByLabelText('Note text');
}

function emitHtml(value) {
  fireEvent(getInput(), 'changeHtml', { nativeEvent: { value } });
}

afterEach(() => jest.clearAllMocks());

describe('RichTextEditor', () => {
  it('loads sanitized HTML inside an html element', () => {
    renderEditor('<p>a<img src="https://example.com/a.png"></p>');

    expect(getInput()).toHaveProp('defaultValue', '<html><p>a</p></html>');
  });

  it('keeps defaultValue constant, because a new one resets the cursor', () => {
    const props = renderEditor('<p>a</p>');

    screen.rerender(<RichTextEditor {...props} initialHtml="<p>ab</p>" />);

    expect(getInput()).toHaveProp('defaultValue', '<html><p>a</p></html>');
  });

  it('disables the normalizer that keeps the images of a pasted web page', () => {
    renderEditor('');

    expect(getInput()).toHaveProp('useHtmlNormalizer', false);
  });

  it('ignores the empty document that precedes the initial HTML', () => {
    const { onChangeHtml } = renderEditor('<p>a</p>');

    emitHtml('<html><br></html>');

    expect(onChangeHtml).not.toHaveBeenCalled();
  });

  it('reports a document that the user cleared', () => {
    const { onChangeHtml } = renderEditor('<p>a</p>');

    fireEvent(getInput(), 'focus');
    emitHtml('<html><br></html>');

    expect(onChangeHtml).toHaveBeenCalledWith('<html><br></html>');
  });

  it('reports typed text without resetting the input', () => {
    const { onChangeHtml } = renderEditor('<p>a</p>');

    fireEvent(getInput(), 'focus');
    emitHtml('<html><p>ab</p></html>');

    expect(onChangeHtml).toHaveBeenCalledWith('<html><p>ab</p></html>');
    expect(mockCommands.setValue).not.toHaveBeenCalled();
  });

  it('removes an unsupported element from the input', () => {
    renderEditor('');

    emitHtml('<html><h1>a<img src="a.png"/></h1></html>');

    expect(mockCommands.setValue).toHaveBeenCalledWith('<html><p>a</p></html>');
  });

  it.each([
    ['bold', 'toggleBold'],
    ['italic', 'toggleItalic'],
    ['underline', 'toggleUnderline'],
    ['unorderedList', 'toggleUnorderedList'],
    ['orderedList', 'toggleOrderedList'],
  ])('toggles %s with %s', (format, command) => {
    const { ref } = renderEditor('');

    ref.current.toggleFormat(format);

    expect(mockCommands[command]).toHaveBeenCalledTimes(1);
  });

  it('reports the active formats', () => {
    const { onChangeFormats } = renderEditor('');
    const [active, inactive] = [{ isActive: true }, { isActive: false }];

    fireEvent(getInput(), 'changeState', {
      nativeEvent: {
        bold: active,
        italic: inactive,
        underline: inactive,
        unorderedList: inactive,
        orderedList: active,
      },
    });

    expect(onChangeFormats).toHaveBeenCalledWith(['bold', 'orderedList']);
  });
});
