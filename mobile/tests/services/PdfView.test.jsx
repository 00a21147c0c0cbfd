import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { PdfView } from '../../src/services/PdfView';

const mockSetPage = jest.fn();

jest.mock('react-native-pdf', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return function Pdf({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage: mockSetPage }));
    return <View testID="pdf" {...props} />;
  };
});

function renderPdfView() {
  mockSetPage.mockClear();
  const props = {
    ref: createRef(),
    uri: 'file:///paper.pdf',
    initialPage: 3,
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onTap: jest.fn(),
    onError: jest.fn(),
  };
  render(<PdfView {...props} />);
  return props;
}

function emitEvent(name, ...eventArguments) {
  fireEvent(screen.getByTestId('pdf'), name, ...eventArguments);
}

describe('PdfView', () => {
  it('opens the file at initialPage without trusting every certificate', () => {
    renderPdfView();

    expect(screen.getByTestId('pdf').props).toMatchObject({
      source: { uri: 'file:///paper.pdf' },
      page: 3,
      trustAllCerts: false,
    });
  });

  it('jumps with setPage and never changes the page prop', () => {
    const props = renderPdfView();

    props.ref.current.goToPage(5);
    screen.rerender(<PdfView {...props} initialPage={5} />);

    expect(mockSetPage).toHaveBeenCalledWith(5);
    expect(screen.getByTestId('pdf')).toHaveProp('page', 3);
  });

  it('reports the page count', () => {
    const { onLoad } = renderPdfView();

    emitEvent('loadComplete', 9, '/paper.pdf');

    expect(onLoad).toHaveBeenCalledWith(9);
  });

  it('ignores a spurious page 1 on load', () => {
    const { onPageChange } = renderPdfView();

    emitEvent('pageChanged', 1, 9);

    expect(onPageChange).not.toHaveBeenCalled();
  });

  it('restores the page after a spurious page 1 on rotation', () => {
    const { onPageChange } = renderPdfView();
    emitEvent('touchStart');
    emitEvent('pageChanged', 6, 9);

    emitEvent('layout');
    emitEvent('pageChanged', 1, 9);

    expect(onPageChange).toHaveBeenLastCalledWith(6);
    expect(mockSetPage).toHaveBeenCalledWith(6);
  });

  it('restores the page after a resize returns the view to the last requested page', () => {
    const { onPageChange } = renderPdfView();
    emitEvent('touchStart');
    emitEvent('pageChanged', 8, 9);

    emitEvent('layout');
    emitEvent('pageChanged', 3, 9);

    expect(onPageChange.mock.calls).toEqual([[8]]);
    expect(mockSetPage).toHaveBeenCalledWith(8);
  });

  it('reports page 1 when the student scrolls to it', () => {
    const { onPageChange } = renderPdfView();

    emitEvent('touchStart');
    emitEvent('pageChanged', 1, 9);

    expect(onPageChange).toHaveBeenCalledWith(1);
  });
});
