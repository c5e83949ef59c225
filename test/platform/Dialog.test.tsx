import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, TextInput } from 'react-native';
import Button from '../../src/shared/components/Button';
import Dialog from '../../src/shared/components/Dialog';
import '../../src/shared/i18n/i18n';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function DeclineButton() {
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState('');
  return (
    <>
      <Button label="Decline" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Decline visit" onClose={() => setIsOpen(false)}>
          <TextInput aria-label="Reason" value={reason} onChangeText={setReason} />
        </Dialog>
      )}
    </>
  );
}

function openNestedDialog(): void {
  render(
    <Dialog title="Waiting visitor" onClose={jest.fn()}>
      <DeclineButton />
    </Dialog>,
  );
  fireEvent.press(screen.getByText('Decline'));
}

test('a nested dialog replaces its parent inside one Modal', () => {
  openNestedDialog();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.getByText('Decline visit')).toBeVisible();
  expect(screen.queryByText('Waiting visitor')).toBeNull();
});

test('a nested dialog shows its latest props', () => {
  openNestedDialog();

  fireEvent.changeText(screen.getByLabelText('Reason'), 'Away today');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Away today');
});

test('Android back closes only the nested dialog', () => {
  openNestedDialog();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.getByText('Waiting visitor')).toBeVisible();
  expect(screen.queryByText('Decline visit')).toBeNull();
});
