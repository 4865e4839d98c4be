import failOnConsole from 'jest-fail-on-console';

// @react-navigation/stack reads this deprecated export when it is imported.
const STACK_NAVIGATOR_WARNING = 'InteractionManager has been deprecated';

failOnConsole({ silenceMessage: (message) => message.includes(STACK_NAVIGATOR_WARNING) });
