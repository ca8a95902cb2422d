import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/AppText';
import { BackHeader } from '../../src/components/BackHeader';
import { Button } from '../../src/components/Button';
import { useUnsavedChangesGuard } from '../../src/components/useUnsavedChangesGuard';
import { pressControl } from '../support/controls';
import { renderComponent } from '../support/renderComponent';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <AppText>List</AppText>;
}

function EditorScreen({ navigation }) {
  const disableGuard = useUnsavedChangesGuard(true);

  function handleSave() {
    disableGuard();
    navigation.goBack();
  }

  return <BackHeader title="Editor" trailing={<Button label="Save" onPress={handleSave} />} />;
}

function renderEditedForm() {
  return renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('stays on an edited form after Keep editing', async () => {
  await renderEditedForm();

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByText('Editor')).toBeOnTheScreen();
});

test('leaves an edited form after Discard', async () => {
  await renderEditedForm();

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('leaves without a question after a save', async () => {
  await renderEditedForm();

  await pressControl('Save');

  expect(screen.getByText('List')).toBeOnTheScreen();
});
