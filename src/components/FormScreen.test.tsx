import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { AppError } from '../features/common/appError';
import { tr } from '../i18n/locales/tr';
import { Button } from './Button';
import { FormTextField } from './FormFields';
import { FormScreen } from './FormScreen';

const Stack = createNativeStackNavigator();
const save = jest.fn();

function ListScreen({ navigation }) {
  return <Button label="Open" onPress={() => navigation.navigate('NoteForm')} />;
}

function NoteFormScreen({ navigation, route }) {
  const form = useForm({ defaultValues: { text: '' } });
  const saveNote = () => save().then(() => navigation.goBack());
  return (
    <FormScreen title="Note" form={form} submitLabel="Save" onSubmit={saveNote} {...route.params}>
      <FormTextField control={form.control} name="text" label="Text" />
    </FormScreen>
  );
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

/** Returns the functions that settle the pending save. */
async function submitNote(formProps) {
  const pendingSave = {};
  save.mockReturnValue(
    new Promise((resolve, reject) => Object.assign(pendingSave, { resolve, reject })),
  );
  renderWithServices(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="NoteForm" component={NoteFormScreen} initialParams={formProps} />
    </Stack.Navigator>,
  );
  await pressButton('Open');
  fireEvent.changeText(screen.getByLabelText('Text'), 'Typed text');
  await pressButton('Save');
  return pendingSave;
}

it('closes without a question after a successful save', async () => {
  const pendingSave = await submitNote();

  await act(async () => pendingSave.resolve());

  expect(screen.queryByLabelText('Text')).toBeNull();
});

it('asks before it discards the text when the user goes back during a save that fails', async () => {
  const pendingSave = await submitNote();

  await pressButton(tr.common.back);
  await act(async () => pendingSave.reject(new AppError('unreachable', 'no response')));

  expect(screen.getByText(tr.common.discardTitle)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Typed text');
});

it('stays open during a save, also when it would not ask about the text', async () => {
  await submitNote({ confirmsDiscard: false });

  await pressButton(tr.common.back);

  expect(screen.getByLabelText('Text')).toBeOnTheScreen();
});
