import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();

/** Screen options of a form, which rises over the screen that opened it. */
export const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };
