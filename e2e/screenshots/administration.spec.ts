import { getButton } from '../support/steps';
import { test } from './fixtures';
import { captureScreen, openMenuScreen, signInAsDemo } from './support';

const SCREENS = [
  { name: 'members', label: 'Users', dialogButton: /Anika Shah/ },
  { name: 'departments', label: 'Departments', dialogButton: /Engineering/ },
  { name: 'visitOptions', label: 'Types & purposes', dialogButton: /^Edit: Vendor/ },
  { name: 'settings', label: 'Settings', dialogButton: /Organization name/ },
];

for (const { name, label, dialogButton } of SCREENS) {
  test(name, async ({ openDevice, viewport }) => {
    const { page, setOnline } = await openDevice({ viewport });
    await signInAsDemo(page, 'Admin');
    await openMenuScreen(page, label);
    await captureScreen(page, name);
    await getButton(page, dialogButton).click();
    await captureScreen(page, `${name}-edit`);
    await setOnline(false);
    await getButton(page, 'Save').click();
    await captureScreen(page, `${name}-offline`);
  });
}
