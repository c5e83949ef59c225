import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';
import { FailureError, type FailureCode } from '../../src/shared/api/failures';
import { TEXT_RULES } from '../../src/shared/api/generated/textRules';
import FormDialog from '../../src/shared/components/FormDialog';
import TextField from '../../src/shared/components/TextField';
import '../../src/shared/i18n/i18n';
import { createTextSchema } from '../../src/shared/utils/fieldSchemas';

/** Renders a dialog with one field and presses Save. `onSubmit` fails with `failureCode`, if any. */
async function submitName(name: string, failureCode?: FailureCode) {
  const onClose = jest.fn();
  const onSubmit = jest.fn(async () => {
    if (failureCode) throw new FailureError({ code: failureCode, message: 'injected failure' });
  });
  render(
    <FormDialog
      title="New department"
      schema={z.object({ name: createTextSchema(TEXT_RULES.referenceName) })}
      defaultValues={{ name }}
      confirm={{ label: 'Save' }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {({ control }) => <TextField control={control} name="name" label="Name" />}
    </FormDialog>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return { onSubmit, onClose };
}

test('submits the parsed values, then closes', async () => {
  const { onSubmit, onClose } = await submitName(' Sales ');

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Sales' });
  expect(onClose).toHaveBeenCalled();
});

test('does not submit an invalid value', async () => {
  const { onSubmit } = await submitName('');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('stays open and shows a failure', async () => {
  const { onClose } = await submitName('Sales', 'NETWORK_UNAVAILABLE');

  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('treats DUPLICATE_NAME as a field error, which an edit clears', async () => {
  await submitName('Sales', 'DUPLICATE_NAME');
  await screen.findByText(/already in use/);

  await userEvent.type(screen.getByLabelText('Name'), ' East');

  expect(screen.queryByText(/already in use/)).toBeNull();
});
