import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createPortalStore } from '../../stores/portalStore';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { AppTextInput } from './AppTextInput';
import { Portal } from './Portal';
import { PortalLayers } from './PortalLayers';

// The preset's mock of TextInput lacks the code that overwrites the native text.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
const { Commands: nativeCommands } = jest.requireActual(
  'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent',
);

function NameForm({ store, convertText }) {
  const [name, setName] = useState('web');
  return (
    <Portal store={store}>
      <AppTextInput testID="name" value={name} onChangeText={text => setName(convertText(text))} />
    </Portal>
  );
}

/** Returns the texts that React Native writes back to the native field. */
function typeInPortal(text: string, convertText = (typedText: string) => typedText) {
  const writtenTexts: string[] = [];
  jest
    .spyOn(nativeCommands, 'setTextAndSelection')
    .mockImplementation((_view, _eventCount, writtenText) => writtenTexts.push(writtenText));
  const store = createPortalStore();
  render(
    <ThemeProvider colorScheme="dark">
      <NameForm store={store} convertText={convertText} />
      <PortalLayers store={store} />
    </ThemeProvider>,
    { createNodeMock: () => ({}) },
  );

  fireEvent(screen.getByTestId('name'), 'change', { nativeEvent: { text, eventCount: 1 } });

  return writtenTexts;
}

test('does not overwrite text that is typed in a portal', () => {
  expect(typeInPortal('web-1')).toEqual([]);
});

test('overwrites typed text that the owner converts', () => {
  expect(typeInPortal('web-1', text => text.toUpperCase())).toEqual(['WEB-1']);
});

test('restores the value when the owner rejects typed text', () => {
  expect(typeInPortal('web!', () => 'web')).toEqual(['web']);
});
