import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { listTreeViolations } from './treeViolations';

const listViolations = (element) => listTreeViolations(render(element).toJSON());

test('accepts a button that is named by its text', () => {
  const element = (
    <Pressable role="button">
      <Text>Save</Text>
    </Pressable>
  );

  expect(listViolations(element)).toEqual([]);
});

test('reports a button that holds only a decorative icon', () => {
  const element = (
    <Pressable role="button">
      <Text aria-hidden>+</Text>
    </Pressable>
  );

  expect(listViolations(element)).toEqual(['a View control has no label']);
});

test('reports an input without a label', () => {
  expect(listViolations(<TextInput placeholder="Name" />)).toEqual(['a TextInput control has no label']);
});

test('reports a control without a role', () => {
  expect(listViolations(<Pressable aria-label="Save" />)).toEqual(['"Save" has no role']);
});

test('reports a control inside an accessible parent', () => {
  const element = (
    <View accessible>
      <Pressable role="button" aria-label="Save" />
    </View>
  );

  expect(listViolations(element)).toEqual([
    '"Save" is inside an accessible parent, where VoiceOver cannot reach it',
  ]);
});

test('reports a number outside a Text', () => {
  expect(listViolations(<View>{0}</View>)).toEqual(['"0" is outside a Text, which is an error on a phone']);
});

test('reports a translation placeholder without a value', () => {
  expect(listViolations(<Text>{'Saved for {{dateTime}}'}</Text>)).toEqual([
    '"Saved for {{dateTime}}" has a translation placeholder without a value',
  ]);
});
