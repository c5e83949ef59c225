import { fireEvent, render, screen } from '@testing-library/react-native';
import { FullWindowOverlay } from 'react-native-screens';
import Button from '../../src/shared/components/Button';
import ToastProvider, { useToast } from '../../src/shared/components/ToastProvider';
import '../../src/shared/i18n/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast({ title: 'Saved' })} />;
}

test('on iOS, a toast mounts a window overlay that VoiceOver can leave', async () => {
  render(<SaveButton />, { wrapper: ToastProvider });

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(FullWindowOverlay).props).toMatchObject({
    unstable_accessibilityContainerViewIsModal: false,
  });
});
